import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { Account, getPass, SEED } from './support/api';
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

/** The seeded events have an agenda, sponsors, a survey and content. */
async function findSeededAttendeePass(eventName: string) {
  const organizer = await Account.create('Maya Okonkwo', SEED.organizerEmail);
  const events = await organizer.call('get', '/events', {});
  const attendees = await organizer.listAttendees(events.find(e => e.name.startsWith(eventName))!);
  return getPass(attendees.find(item => item.checkIns.some(scan => scan.result === 'accepted'))!);
}

test('every state of the public page is accessible', async ({ page, organizer }) => {
  await visitPublicPages(page, organizer, name => expectAccessiblePage(page, name));
});

test('every state of the personal page is accessible', async ({ page, organizer }) => {
  await visitPersonalPages(page, organizer, name => expectAccessiblePage(page, name));
});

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
