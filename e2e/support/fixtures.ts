import { test as base, type BrowserContext, expect } from '@playwright/test';
import { Account } from './api';
import { Phone } from './Phone';

interface Fixtures {
  phone: Phone;
  /** Another device, with its own storage. */
  secondPhone: Phone;
  /** A new account with no events. */
  organizer: Account;
}

async function providePhone(context: BrowserContext, provide: (phone: Phone) => Promise<void>) {
  const page = await context.newPage();
  const uncaughtErrors: Error[] = [];
  page.on('pageerror', error => uncaughtErrors.push(error));
  await provide(new Phone(page));
  expect(uncaughtErrors).toEqual([]);
}

export const test = base.extend<Fixtures>({
  phone: ({ context }, provide) => providePhone(context, provide),
  secondPhone: async ({ browser }, provide) => {
    const context = await browser.newContext();
    await providePhone(context, provide);
    await context.close();
  },
  organizer: async ({}, provide) => provide(await Account.create()),
});

export { expect };
