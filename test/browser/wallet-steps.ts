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
