import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { visitPersonalPages, visitPublicPages } from './support/attendeePages';
import { expect, test } from './support/fixtures';

test.use({ viewport: { width: 320, height: 640 } });

async function expectAccessiblePage(page: Page, name: string): Promise<void> {
  await page.waitForLoadState();
  const { violations } = await new AxeBuilder({ page }).analyze();
  const problems = violations.flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.html}`));
  expect.soft(problems, name).toEqual([]);
  const pageWidth = await page.locator('html').evaluate(element => element.scrollWidth);
  expect.soft(pageWidth, `the width of ${name}`).toBe(320);
}

test('every state of the public page is accessible', async ({ page, organizer }) => {
  await visitPublicPages(page, organizer, name => expectAccessiblePage(page, name));
});

test('every state of the personal page is accessible', async ({ page, organizer }) => {
  await visitPersonalPages(page, organizer, name => expectAccessiblePage(page, name));
});
