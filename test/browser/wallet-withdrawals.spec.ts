import {
  BANK_REFERENCE,
  createWithdrawal,
  FAILURE_REASON,
  fundWallet,
  refundBooking,
  sendPayoutAction,
} from '../support/wallet';
import { expect, getButton, openApp, test } from './fixtures';
import { expectOfflineTag } from './offline-steps';
import { waitForSocket } from './socket-steps';
import { expectAvailableBalance, failReads, reviewWithdrawal } from './wallet-steps';

test.use({ serverOptions: { commissionBps: 0 } });

async function listWithdrawals({ practitioner }) {
  return (await practitioner.get('/withdrawals')).items;
}

test('acceptance 10: a withdrawal above the available balance is refused', async ({
  page,
  practice,
}) => {
  await openApp(page, await fundWallet(practice), '/wallet');

  await reviewWithdrawal(page, '900');

  await expect(page.getByRole('alert')).toContainText('More than your available balance of ₹800.');
  expect(await listWithdrawals(practice)).toEqual([]);
});

test('acceptance 11: a failed payout restores the balance and notifies, without a refresh', async ({
  page,
  practice,
}) => {
  const { id } = await createWithdrawal(await fundWallet(practice), ['process']);
  await openApp(page, practice, '/wallet');
  await expectAvailableBalance(page, '₹200');
  await waitForSocket(practice);

  await sendPayoutAction(practice, id, 'fail');

  await expect(getButton(page, /^Withdrawal failed/)).toContainText('₹600 is back');
  await expectAvailableBalance(page, '₹800');
});

test('a typed amount is shown back, and a double tap makes one withdrawal', async ({
  page,
  practice,
}) => {
  await openApp(page, await fundWallet(practice), '/wallet');
  await reviewWithdrawal(page, '600,50');
  await expect(page.getByRole('dialog')).toContainText('₹600.50');

  await getButton(page, 'Confirm withdrawal').dblclick();

  await expect(page.getByRole('heading', { name: 'Steps' })).toBeVisible();
  expect(await listWithdrawals(practice)).toMatchObject([{ amountMinor: 60_050 }]);
  await getButton(page, 'Back').click();
  await expectAvailableBalance(page, '₹199.50');
});

test('a double tap on Review cannot press the Confirm that replaces it', async ({
  page,
  practice,
}) => {
  await openApp(page, await fundWallet(practice), '/wallet');
  // The observer stands in for the second tap, so that the test does not depend on timing.
  await page.evaluate(() => {
    const observer = new MutationObserver(() => {
      const button = document.querySelector<HTMLElement>('[aria-label="Confirm withdrawal"]');
      if (!button) return;
      observer.disconnect();
      button.click();
    });
    observer.observe(document.body, { childList: true, subtree: true });
  });

  await reviewWithdrawal(page, '600');

  await expect(getButton(page, 'Confirm withdrawal')).toBeEnabled();
  expect(await listWithdrawals(practice)).toEqual([]);
});

test('confirming again after a lost reply opens the same withdrawal', async ({
  page,
  practice,
}) => {
  await openApp(page, await fundWallet(practice), '/wallet');
  await reviewWithdrawal(page, '600');
  let isReplyDropped = true;
  await page.route('**/withdrawals', async (route) => {
    if (route.request().method() !== 'POST' || !isReplyDropped) return route.continue();
    await route.fetch();
    await route.abort();
  });
  await getButton(page, 'Confirm withdrawal').click();
  await expect(page.getByRole('alert')).toContainText("We couldn't confirm your withdrawal");
  await expect(page.getByText('₹600 to ••7890')).toBeAttached();
  await expect(page.getByRole('dialog')).toContainText('Available afterwards₹200');

  isReplyDropped = false;
  await getButton(page, 'Confirm withdrawal').click();

  await expect(page.getByRole('heading', { name: 'Steps' })).toBeVisible();
  expect(await listWithdrawals(practice)).toHaveLength(1);
});

test('the review follows a balance that changes before it is confirmed', async ({
  page,
  practice,
}) => {
  const { booking } = await fundWallet(await fundWallet(practice));
  await openApp(page, practice, '/wallet');
  await reviewWithdrawal(page, '600');
  await expect(page.getByRole('dialog')).toContainText('Available afterwards₹1,000');
  await waitForSocket(practice);

  await refundBooking(practice, booking.id);

  await expect(page.getByRole('dialog')).toContainText('Available afterwards₹200');
});

test('"All" goes to a newly added account, even if the list fails to reload', async ({
  page,
  practice,
}) => {
  await openApp(page, await fundWallet(practice), '/wallet');
  await getButton(page, 'Withdraw').click();
  await getButton(page, 'All').click();
  await expect(page.getByRole('radio', { name: /7890/ })).toBeChecked();
  await failReads(page, '/bank-accounts');

  await getButton(page, 'Add a bank account').click();
  await page.getByLabel('Account holder').fill('Nandini Rao');
  await page.getByLabel('Account number').fill('0055 5000 0937');
  await page.getByLabel('Repeat the number').fill('005550000937');
  await page.getByLabel('IFSC').fill('sbin0004567 ');
  await getButton(page, 'Save account').click();
  await expect(page.getByRole('radio', { name: /0937/ })).toBeChecked();
  await getButton(page, 'Review withdrawal').click();
  await getButton(page, 'Confirm withdrawal').click();

  await expect
    .poll(() => listWithdrawals(practice))
    .toMatchObject([{ amountMinor: 80_000, accountLast4: '0937', bankCode: 'SBIN0004567' }]);
});

test('an open withdrawal disables Withdraw and is named', async ({ page, practice }) => {
  await createWithdrawal(await fundWallet(practice));

  await openApp(page, practice, '/wallet');

  await expect(page.getByText('Your withdrawal of ₹600 is still open.')).toBeVisible();
  await expect(getButton(page, 'Withdraw')).toBeDisabled();
});

test('offline, the balance stays and Withdraw is disabled', async ({ page, context, practice }) => {
  await openApp(page, await fundWallet(practice), '/wallet');
  await expect(getButton(page, 'Withdraw')).toBeEnabled();

  await context.setOffline(true);

  await expectOfflineTag(page);
  await expectAvailableBalance(page, '₹800');
  await expect(getButton(page, 'Withdraw')).toBeDisabled();
});

test('a bounced payout shows its steps, reference and reason', async ({ page, practice }) => {
  await createWithdrawal(await fundWallet(practice), ['process', 'paid', 'fail']);
  await openApp(page, practice, '/wallet');

  await getButton(page, /^₹600 to ••7890/).click();

  await expect(page.getByRole('listitem')).toHaveText([
    /Requested.*10:00 am/,
    /Processing/,
    /Paid/,
    /Sent back by the bank/,
  ]);
  await expect(page.getByRole('alert')).toContainText(FAILURE_REASON);
  await expect(page.getByText(BANK_REFERENCE)).toBeVisible();
});
