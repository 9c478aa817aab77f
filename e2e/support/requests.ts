import type { Page } from '@playwright/test';

/** Leaves matching requests unanswered. The returned function fails them, and all later ones. */
export async function holdRequests(page: Page, urlPattern: string): Promise<() => void> {
  let failRequests!: () => void;
  const failure = new Promise<void>(resolve => {
    failRequests = resolve;
  });
  await page.route(urlPattern, route => failure.then(() => route.abort()));
  return failRequests;
}
