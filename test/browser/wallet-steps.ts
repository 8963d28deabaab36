import type { Page } from '@playwright/test';

import { expect, getButton } from './fixtures';

export function expectAvailableBalance(page: Page, amount: string) {
  return expect(page.getByRole('group', { name: /^Available/ })).toHaveText(`Available${amount}`);
}

export async function reviewWithdrawal(page: Page, typedAmount: string) {
  await getButton(page, 'Withdraw').click();
  await page.getByLabel('Amount').fill(typedAmount);
  await getButton(page, 'Review withdrawal').click();
}

/** Refuses each GET of the API's `path`. The app does not retry a refusal, so it fails at once. */
export function failReads(page: Page, path: string) {
  const json = { code: 'rate_limited', message: 'Try again in a moment.' };
  return page.route(
    (url) => url.pathname === path,
    (route) =>
      route.request().method() === 'GET' ? route.fulfill({ status: 429, json }) : route.continue(),
  );
}
