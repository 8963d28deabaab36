import { startDevServer } from '../../dev/server/dev-server';
import { createImage } from '../support/uploads';
import { addWeeklyHours } from './availability-steps';
import { test as base, expect, getButton, openTab, WEB_DIRECTORY } from './fixtures';
import { chooseLicence, fillRequiredFields } from './profile-steps';
import { requestCode } from './sign-in-steps';

const PHONE = '+919812345678';

const test = base.extend<{ devServerUrl: string }>({
  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructured first parameter.
  devServerUrl: async ({}, provide) => {
    const { url, close } = await startDevServer({
      port: 0,
      host: '127.0.0.1',
      webDirectory: WEB_DIRECTORY,
    });
    await provide(url);
    await close();
  },
});

test('a new number gets from sign-in through approval to a first booking', async ({
  devServerUrl,
  page,
  context,
}) => {
  test.slow();
  const counterpart = await context.newPage();
  await counterpart.goto(`${devServerUrl}/counterpart/`);

  await test.step('the practitioner signs in with the texted code', async () => {
    await page.goto(devServerUrl);
    await requestCode(page, PHONE);
    const sms = await counterpart
      .getByRole('listitem')
      .filter({ hasText: `SMS to ${PHONE}` })
      .innerText();
    await page.getByLabel('Six-digit code').fill(/\b\d{6}\b/.exec(sms)[0]);
    await page.getByRole('checkbox').click();
    await getButton(page, 'Continue').click();
  });

  await test.step('the practitioner submits a profile', async () => {
    await fillRequiredFields(page);
    await chooseLicence(page, {
      name: 'licence.jpeg',
      mimeType: 'image/jpeg',
      buffer: await createImage().toBuffer(),
    });
    await getButton(page, 'Submit for review').click();
    await expect(page.getByRole('heading', { name: 'Steps to go live' })).toBeVisible();
  });

  await test.step('the reviewer opens the licence and approves', async () => {
    const profile = counterpart.getByRole('listitem').filter({ hasText: 'TCMC-7731' });
    const popup = counterpart.waitForEvent('popup');
    await getButton(profile, 'Medical licence: licence.jpeg').click();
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
