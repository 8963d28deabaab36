import { createCompletedBooking } from '../support/bookings';
import { createWithdrawal, fundWallet } from '../support/wallet';
import { collectConsoleProblems, expectAccessible } from './accessibility-steps';
import { expect, getButton, openApp, openTab, test } from './fixtures';

test('every wallet screen, sheet and dialog is accessible at 320 wide', async ({
  page,
  practice,
}) => {
  test.slow();
  await page.setViewportSize({ width: 320, height: 844 });
  await createWithdrawal(await fundWallet(practice), ['process', 'paid', 'fail']);
  await createCompletedBooking(practice);
  await openApp(page, practice, '/wallet');
  const consoleProblems = collectConsoleProblems(page);

  async function auditScreen(buttonName: string | RegExp, expectedText: string) {
    await getButton(page, buttonName).first().click();
    await expect(page.getByText(expectedText).last()).toBeVisible();
    await expectAccessible(page);
  }

  await expect(getButton(page, /^Withdrawal returned/)).toBeVisible();
  await expectAccessible(page);
  await auditScreen(/^Visit with Meera/, 'Your earning');
  await getButton(page, 'Close').click();

  await auditScreen('Withdraw', 'Account ••7890');
  await auditScreen('Review withdrawal', 'Enter an amount.');
  await getButton(page, 'All').click();
  await auditScreen('Review withdrawal', 'Available afterwards');
  await getButton(page, 'Close').click();

  await auditScreen(/^₹600 to/, 'Sent back by the bank');
  await getButton(page, 'Back').click();
  await auditScreen(/^Pending/, 'Fri 15 Jan, 10:20 am');
  await getButton(page, 'Back').click();

  await auditScreen('Bank accounts', 'Not yet verified');
  await auditScreen('Remove account ending 7890', 'Remove account ••7890?');
  await getButton(page, 'Cancel').click();
  await auditScreen('Add a bank account', 'Repeat the number');
  await page.getByLabel('Account number').fill('0012');
  await auditScreen('Close', 'Discard what you typed?');
  await getButton(page, 'Discard').click();
  await getButton(page, 'Back').click();

  await auditScreen('Statement', '₹1,360.00');
  await openTab(page, 'Dates');
  await expect(page.getByText('Tap the first date')).toBeVisible();
  await expectAccessible(page);

  const { width } = await page.getByRole('checkbox').first().boundingBox();
  expect(width).toBeGreaterThanOrEqual(44);

  expect(consoleProblems).toEqual([]);
});
