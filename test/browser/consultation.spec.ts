import { TEST_LOGINS } from '../../dev/credentials';
import { signInToDemo, test } from './demo-fixtures';
import { expect, getButton, openTab } from './fixtures';
import { addMedicine, selectChips } from './prescription-steps';
import { reviewWithdrawal } from './wallet-steps';

const [{ phone }] = TEST_LOGINS;

test('a consultation runs from the request to a paid withdrawal', async ({ page, counterpart }) => {
  test.slow();
  const patientBooking = counterpart.getByRole('listitem').filter({ hasText: 'Priya' }).first();

  await test.step('the practitioner signs in', async () => {
    await signInToDemo(page, counterpart, phone);
    await openTab(page, 'Bookings');
  });

  await test.step('a request appears without a refresh, and is accepted', async () => {
    // The earliest slot could start, and so expire, while the test runs.
    await counterpart.getByLabel('Slot').selectOption({ index: 1 });
    await getButton(counterpart, /^Book for/).click();
    await getButton(page, /Priya, 31, female/)
      .first()
      .click();
    await getButton(page, /^Accept/).click();
    await expect(patientBooking).toContainText('accepted');
  });

  await test.step('the visit starts and is completed', async () => {
    await patientBooking.locator('summary').click();
    await getButton(patientBooking, 'Move the clock to its start').click();
    await getButton(page, 'Mark complete').click();
    await getButton(page, 'Yes, mark complete').click();
  });

  await test.step('the patient reads the shared prescription', async () => {
    await addMedicine(page, 'cetirizine 10 tab', 'Cetirizine 10 mg tablet');
    await selectChips(page, '1 tablet', 'At night', '14');
    await getButton(page, 'Done').click();
    await getButton(page, 'Preview').click();
    await getButton(page, 'Share with Priya').click();
    await page.waitForURL(/\/prescription$/);
    const document = patientBooking.locator('iframe').contentFrame();
    await expect(document.getByText('1 tablet at night for 14 days.')).toBeVisible();
  });

  await test.step('the earning becomes available after 48 hours', async () => {
    await page.goto(`${new URL(page.url()).origin}/app/wallet`);
    await expect(getButton(page, /Visit with Priya/)).toContainText('+₹680');
    await getButton(counterpart, '+48 hours').click();
    await expect(getButton(page, /^Pending/)).toContainText('₹0');
  });

  await test.step('the reviewer pays a withdrawal, and the wallet shows it', async () => {
    await reviewWithdrawal(page, '680');
    await getButton(page, 'Confirm withdrawal').click();
    await getButton(counterpart, 'Process').click();
    await getButton(counterpart, 'Pay').click();
    await expect(page.getByText('Bank reference', { exact: true })).toBeVisible();
    await getButton(page, 'Back').click();
    await expect(getButton(page, /^Withdrawal.*−₹680/)).toContainText('Paid');
  });
});

test('one click on the counterpart page sets up a visit that starts now', async ({
  page,
  counterpart,
}) => {
  await signInToDemo(page, counterpart, phone);
  await openTab(page, 'Bookings');
  await openTab(page, 'Upcoming');

  await getButton(counterpart, 'Start a visit now').click();
  await getButton(page, /Priya, 31, female/)
    .first()
    .click();

  await expect(getButton(page, 'Mark complete')).toBeEnabled();
});

test('resetting the demo data signs the app out', async ({ page, counterpart }) => {
  await signInToDemo(page, counterpart, phone);
  await openTab(page, 'Bookings');

  await getButton(counterpart, 'Reset the data').click();

  await expect(page.getByText('Your sign-in has ended')).toBeVisible();
});
