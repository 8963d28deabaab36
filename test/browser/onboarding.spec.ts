import { addWeeklyHours } from './availability-steps';
import { signInToDemo, test } from './demo-fixtures';
import { expect, getButton, openTab } from './fixtures';
import { chooseLicence, createImageFile, fillRequiredFields } from './profile-steps';

const PHONE = '+919812345678';

test('a new number gets from sign-in through approval to a first booking', async ({
  page,
  counterpart,
}) => {
  test.slow();

  await test.step('the practitioner signs in with the texted code', async () => {
    await signInToDemo(page, counterpart, PHONE);
    await page.getByRole('checkbox').click();
    await getButton(page, 'Continue').click();
  });

  await test.step('the practitioner submits a profile', async () => {
    await fillRequiredFields(page);
    await chooseLicence(page, await createImageFile());
    await getButton(page, 'Submit for review').click();
    await expect(page.getByRole('heading', { name: 'Steps to go live' })).toBeVisible();
  });

  await test.step('the reviewer opens the licence and approves', async () => {
    const profile = counterpart.getByRole('listitem').filter({ hasText: 'TCMC-7731' });
    const popup = counterpart.waitForEvent('popup');
    await getButton(profile, 'Medical licence: scan.jpeg').click();
    await expect((await popup).locator('img')).toHaveJSProperty('naturalWidth', 64);
    await getButton(profile, 'Approve').click();
  });

  await test.step('the practitioner opens hours', async () => {
    await openTab(page, 'Availability');
    await addWeeklyHours(page, 'Monday', '10:00', '11:00');
  });

  await test.step('a patient requests a slot', async () => {
    await counterpart.getByRole('combobox', { name: 'Practitioner' }).selectOption(PHONE);
    // This server runs on the real clock, so the earliest slot could start during the test.
    await counterpart.getByRole('combobox', { name: 'Slot' }).selectOption({ index: 3 });
    await getButton(counterpart, 'Book for ₹1,200').click();
  });

  await test.step('the practitioner accepts', async () => {
    await openTab(page, 'Bookings');
    await getButton(page, /^Accept/).click();
    await openTab(page, 'Upcoming');
    await expect(getButton(page, /Priya/).first()).toBeVisible();
    await expect(counterpart.getByText('accepted', { exact: true })).toBeVisible();
  });
});
