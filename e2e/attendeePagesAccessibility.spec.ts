import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { Account, getPass, SEED } from './support/api';
import { visitPersonalPages, visitPublicPages, visitSecondaryPages } from './support/attendeePages';
import { expect, test } from './support/fixtures';
import { visitFollowUpPages } from './support/followUpPages';
import { visitCheckoutPages, visitPagesWithoutCheckout } from './support/paymentPages';

test.use({ viewport: { width: 320, height: 640 } });

async function expectAccessiblePage(page: Page, name: string): Promise<void> {
  await page.waitForLoadState();
  const { violations } = await new AxeBuilder({ page }).analyze();
  const problems = violations.flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.html}`));
  expect.soft(problems, name).toEqual([]);
  const pageWidth = await page.locator('html').evaluate(element => element.scrollWidth);
  expect.soft(pageWidth, `the width of ${name}`).toBe(320);
}

/** The seeded events have an agenda, sponsors, a survey and content. */
async function findSeededAttendeePass(eventName: string) {
  const organizer = await Account.create('Maya Okonkwo', SEED.organizerEmail);
  const events = await organizer.call('get', '/events', {});
  const attendees = await organizer.listAttendees(events.find(e => e.name.startsWith(eventName))!);
  return getPass(attendees.find(item => item.checkIns.some(scan => scan.result === 'accepted'))!);
}

for (const [subject, visitPages] of Object.entries({
  'the public page': visitPublicPages,
  'the personal page': visitPersonalPages,
  'the sponsor, unsubscribe and badge pages': visitSecondaryPages,
  'the payment page during a checkout': visitCheckoutPages,
  'the payment page with no checkout': visitPagesWithoutCheckout,
  'the follow-up pages': visitFollowUpPages,
})) {
  test(`every state of ${subject} is accessible`, async ({ page, organizer }) => {
    await visitPages(page, organizer, name => expectAccessiblePage(page, name));
  });
}

for (const eventName of [SEED.liveEventName, SEED.endedEventName]) {
  test(`every page linked from a ticket for ${eventName} is accessible`, async ({ page }) => {
    const { portalUrl } = await findSeededAttendeePass(eventName);
    const urls = new Set([portalUrl]);

    // A Set's iterator also visits the entries that are added during the loop.
    for (const url of urls) {
      const response = await page.request.head(url, { maxRedirects: 0 });
      if (response.ok() && response.headers()['content-type']?.includes('text/html')) {
        await page.goto(url);
        await expectAccessiblePage(page, url.replace(portalUrl, '/p/<token>'));
        for (const link of await page.locator('a[href^="/p/"]').all()) {
          urls.add(new URL((await link.getAttribute('href'))!, url).href);
        }
      }
    }

    expect(urls.size).toBeGreaterThan(3);
  });
}
