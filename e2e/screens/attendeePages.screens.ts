import {
  visitPersonalPages,
  visitPublicPages,
  visitSecondaryPages,
} from '../support/attendeePages';
import { test } from '../support/fixtures';
import { capture } from '../support/screenshots';

const OPTIONS = { widths: [320, 390, 768, 1280], fullPage: true };

test('public event page', async ({ page, organizer }) => {
  await visitPublicPages(page, organizer, name => capture(page, `web-${name}`, OPTIONS));
});

test('personal page', async ({ page, organizer }) => {
  await visitPersonalPages(page, organizer, name => capture(page, `web-${name}`, OPTIONS));
});

test('secondary pages', async ({ page, organizer }) => {
  await visitSecondaryPages(page, organizer, name => capture(page, `web-${name}`, OPTIONS));
});
