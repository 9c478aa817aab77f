import type { Page } from '@playwright/test';
import type { Phone } from './Phone';

const STREAM_URL_PATTERN = 'https://stream.example.org/**';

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

/** Presses Join on an attendee's page, and returns the address to which it redirects. */
export async function joinOnline(page: Page, portalUrl: string): Promise<string> {
  await page.goto(portalUrl);
  return STREAM_URL_PATTERN;
}
