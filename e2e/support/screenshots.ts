import type { Page } from '@playwright/test';

const HEIGHT_BY_WIDTH: Record<number, number> = { 320: 640, 768: 1024, 1280: 800 };
const WIDTHS = (process.env.SCREENSHOT_WIDTHS ?? '390,320,768').split(',').map(Number);
const SETTLE_DELAY_MS = 400;

interface CaptureOptions {
  widths?: number[];
  /** For a web page. */
  fullPage?: boolean;
  /** A viewport height that shows the whole of a long app screen. */
  height?: number;
}

/** Saves screenshots/<width>/<name>.png at each width. */
export async function capture(
  page: Page,
  name: string,
  options: CaptureOptions = {},
): Promise<void> {
  const originalSize = page.viewportSize()!;
  for (const width of options.widths ?? WIDTHS) {
    await page.setViewportSize({ width, height: options.height ?? HEIGHT_BY_WIDTH[width] ?? 844 });
    await page.waitForTimeout(SETTLE_DELAY_MS);
    await page.screenshot({ path: `screenshots/${width}/${name}.png`, fullPage: options.fullPage });
  }
  await page.setViewportSize(originalSize);
}
