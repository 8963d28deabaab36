import { expect, getButton, openApp, test } from './fixtures';

test('each toggle saves its own setting', async ({ page, practice }) => {
  await openApp(page, practice, '/account');
  await getButton(page, /^Settings/).click();

  await page.getByRole('switch', { name: 'Text me new requests' }).click();
  await page.getByRole('switch', { name: 'Visit reminders' }).click();

  await expect
    .poll(() => practice.practitioner.get('/me/notification-settings'))
    .toMatchObject({ requestSms: false, visitReminders: false, bookingAlerts: true });
  await expect(page.getByRole('switch', { checked: false })).toHaveCount(2);
});

test('a toggle whose save fails says so and switches back', async ({ page, practice }) => {
  await openApp(page, practice, '/settings');
  const toggle = page.getByRole('switch', { name: 'Messages' });
  await expect(toggle).toBeChecked();
  await page.route('**/me/notification-settings', (route) => route.fulfill({ status: 502 }));

  await toggle.click();

  await expect(page.getByRole('alert')).toContainText("We can't reach Loupe");
  await expect(toggle).toBeChecked();
});

test('the terms and the privacy policy open in a browser', async ({ page, practice }) => {
  await openApp(page, practice, '/settings');

  for (const name of ['Terms of use', 'Privacy policy']) {
    const [popup] = await Promise.all([page.waitForEvent('popup'), getButton(page, name).click()]);
    await expect(popup.getByRole('heading', { level: 1 })).toHaveText(name);
    await popup.close();
  }
});
