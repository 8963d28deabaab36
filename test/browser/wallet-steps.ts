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

/** Answers each GET of the API's `path` with a 503, while the socket and `/health` keep working. */
export function failReads(page: Page, path: string) {
  return page.route(
    (url) => url.pathname === path,
    (route) =>
      route.request().method() === 'GET' ? route.fulfill({ status: 503 }) : route.continue(),
  );
}
