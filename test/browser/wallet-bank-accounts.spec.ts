import { fundWallet, removeBankAccount } from '../support/wallet';
import { expect, getButton, openApp, test } from './fixtures';
import { waitForSocket } from './socket-steps';

test('removing a bank account asks first', async ({ page, practice }) => {
  await openApp(page, await fundWallet(practice), '/wallet/bank-accounts');

  await getButton(page, 'Remove account ending 7890').click();
  await getButton(page, 'Remove account').click();

  await expect(page.getByRole('heading', { name: 'No bank account yet' })).toBeVisible();
});

test('an account that is removed on another device leaves the list', async ({ page, practice }) => {
  const fundedPractice = await fundWallet(practice);
  await openApp(page, practice, '/wallet/bank-accounts');
  await expect(page.getByText('Account ••7890')).toBeVisible();
  await waitForSocket(practice);

  await removeBankAccount(fundedPractice);

  await expect(page.getByRole('heading', { name: 'No bank account yet' })).toBeVisible();
});
