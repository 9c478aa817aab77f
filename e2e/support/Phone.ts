import { expect, type Locator, type Page } from '@playwright/test';
import type { DeviceSettings } from '../../dev/preview/deviceState';
import type { ScanTone } from '../../src/adapters/types';

type Name = string | RegExp;

/** The app in the preview, as one person uses it. Locators match only what is visible. */
export class Phone {
  constructor(readonly page: Page) {}

  async launch(): Promise<void> {
    await this.page.goto('/app.html');
    await this.page.waitForFunction(() => window.preview?.isReady());
  }

  async restartInAirplaneMode(): Promise<void> {
    // The query cache is written at most once a second.
    await this.page.waitForTimeout(1_200);
    await this.setAirplaneMode(true);
    await this.launch();
  }

  async signIn(email: string): Promise<void> {
    await this.launch();
    await this.page.evaluate(address => window.preview.signIn(address), email);
  }

  /** Signs in and opens an event. Past events are in their own tab. */
  async openEvent(email: string, eventName: string, tab?: 'Past'): Promise<void> {
    await this.signIn(email);
    if (tab) {
      await this.page.getByRole('tab', { name: tab }).click();
    }
    await this.press(eventName);
  }

  /** Waits on the Event Hub until the attendee list is on the phone and the queue is empty. */
  async waitUntilSynced(): Promise<void> {
    await expect(this.getButton('Sync status: Synced')).toBeVisible({ timeout: 30_000 });
  }

  async openScanner(email: string, eventName: string): Promise<void> {
    await this.openEvent(email, eventName);
    await this.waitUntilSynced();
    await this.press('Scan passes');
    await expect(this.getButton('Close scanner')).toBeVisible();
  }

  getScanCard(tone: ScanTone): Locator {
    return this.page.getByTestId(`scan-card-${tone}`).filter({ visible: true }).last();
  }

  getButton(name: Name): Locator {
    return this.page.getByRole('button', { name }).filter({ visible: true });
  }

  getText(text: Name, options?: { exact: boolean }): Locator {
    return this.page.getByText(text, options).filter({ visible: true });
  }

  getField(label: string): Locator {
    return this.page.getByLabel(label, { exact: true }).filter({ visible: true });
  }

  /** Presses the last matching button, which is the topmost one when a sheet or dialog is open. */
  async press(name: Name): Promise<void> {
    await this.getButton(name).last().click();
  }

  async goBack(): Promise<void> {
    await this.press(/^Back$/);
  }

  /** `wallTime` has the form "2027-01-21T17:00". */
  async pickDateTime(label: string, wallTime: string): Promise<void> {
    await this.press(new RegExp(`^${label}:`));
    await this.getField('Date and time').fill(wallTime);
    await this.press('Confirm');
  }

  async changeSettings(settings: Partial<DeviceSettings>): Promise<void> {
    await this.page.evaluate(values => window.preview.settings.setState(values), settings);
  }

  async setAirplaneMode(isAirplaneMode: boolean): Promise<void> {
    await this.changeSettings({ isAirplaneMode });
  }

  async showQrCode(payload: string): Promise<void> {
    await this.page.evaluate(text => window.preview.showQrCode(text), payload);
  }

  async showPng(png: Buffer): Promise<void> {
    const imageUrl = `data:image/png;base64,${png.toString('base64')}`;
    await this.page.evaluate(url => window.preview.showImage(url), imageUrl);
  }

  /** Takes the code out of view for long enough that the scanner reads it again. */
  async removeCode(): Promise<void> {
    await this.page.evaluate(() => window.preview.showImage(null));
    await this.page.waitForTimeout(3_300);
  }
}
