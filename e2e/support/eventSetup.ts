import type { Page } from '@playwright/test';
import { API_URL } from './api';
import type { Phone } from './Phone';

/** A file of the test server stands in for the organizer's meeting room. */
export const VIRTUAL_URL = `${API_URL}/static/portal/icon.svg`;

export async function chooseOption(phone: Phone, name: string): Promise<void> {
  await phone.page.getByRole('radio', { name }).filter({ visible: true }).first().click();
}

/** Opens the picker of the field `label`, searches it for `query` and presses `option`. */
export async function choosePickerOption(
  phone: Phone,
  label: string,
  query: string,
  option: RegExp,
): Promise<void> {
  await phone.press(new RegExp(`^${label}:`));
  await phone.page.getByRole('searchbox').last().fill(query);
  await phone.press(option);
}

export async function openEventMenu(phone: Phone, action: string): Promise<void> {
  await phone.press('Event settings');
  await phone.press(action);
}

/** Starts on the Event Setup of a new event, and ends on its hub. */
export async function saveAndPublish(phone: Phone): Promise<void> {
  await phone.press('Save draft');
  await phone.press(/^Publish$/);
  await phone.press('Publish now');
  await phone.getButton(/^Publish$/).waitFor({ state: 'hidden' });
}

/** Presses Join on an attendee's page and follows the redirect. */
export async function joinOnline(page: Page, portalUrl: string): Promise<void> {
  await page.goto(portalUrl);
  await page.getByRole('button', { name: /^Join/ }).click();
  await page.waitForURL(url => url.href.startsWith(VIRTUAL_URL));
}
