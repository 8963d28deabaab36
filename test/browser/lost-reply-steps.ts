import type { Page } from '@playwright/test';

/** Lets the next `method` request to `urlGlob` reach the server, and drops its reply. */
export async function dropNextReply(page: Page, method: string, urlGlob: string) {
  let hasDropped = false;
  await page.route(urlGlob, async (route) => {
    if (hasDropped || route.request().method() !== method) return route.fallback();
    hasDropped = true;
    await route.fetch();
    await route.abort();
  });
}
