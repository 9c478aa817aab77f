import type { Page } from '@playwright/test';

const HEIGHT_BY_WIDTH: Record<number, number> = { 320: 640, 768: 1024, 1280: 800 };
const WIDTHS = (process.env.SCREENSHOT_WIDTHS ?? '390,320,768').split(',').map(Number);
const LARGE_TEXT = { width: 390, fontScale: 2 };
const SETTLE_DELAY_MS = 400;

interface CaptureOptions {
  widths?: number[];
  /** For a web page. */
  fullPage?: boolean;
  /** A viewport height that shows the whole of a long app screen. */
  height?: number;
}

function resizeViewport(page: Page, width: number, height?: number): Promise<void> {
  return page.setViewportSize({ width, height: height ?? HEIGHT_BY_WIDTH[width] ?? 844 });
}

async function saveScreenshot(page: Page, path: string, fullPage?: boolean): Promise<void> {
  await page.waitForTimeout(SETTLE_DELAY_MS);
  await page.screenshot({ path: `screenshots/${path}.png`, fullPage });
}

function setFontScale(page: Page, fontScale: number): Promise<void> {
  return page.evaluate(scale => window.preview.setFontScale(scale), fontScale);
}

/**
 * Saves screenshots/<width>/<name>.png at each width. An app screen is also saved at 200% text
 * size, as screenshots/large-text/<name>.png.
 */
export async function capture(
  page: Page,
  name: string,
  options: CaptureOptions = {},
): Promise<void> {
  const originalSize = page.viewportSize()!;
  for (const width of options.widths ?? WIDTHS) {
    await resizeViewport(page, width, options.height);
    await saveScreenshot(page, `${width}/${name}`, options.fullPage);
  }
  if (page.url().endsWith('/app.html')) {
    await resizeViewport(page, LARGE_TEXT.width, options.height);
    await setFontScale(page, LARGE_TEXT.fontScale);
    await saveScreenshot(page, `large-text/${name}`);
    await setFontScale(page, 1);
  }
  await page.setViewportSize(originalSize);
}
