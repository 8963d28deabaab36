import { expectAccessible } from './accessibility-steps';
import { expect, getButton, openApp, openTab, test } from './fixtures';

test('an unknown path shows the not-found screen, which leads home', async ({ page, practice }) => {
  await openApp(page, practice, '/no-such-screen');

  await getButton(page, 'Go to Home').click();

  await expect(page.getByRole('tab', { name: 'Home', selected: true })).toBeVisible();
});

test('a screen that crashed on its data recovers with fresh data', async ({ page, practice }) => {
  await page.route('**/faqs?*', (route) => route.fulfill({ json: { items: [null] } }));
  await openApp(page, practice, '/help');
  await expect(page.getByRole('heading', { name: 'Something went wrong' })).toBeVisible();
  await expectAccessible(page);
  await page.unroute('**/faqs?*');

  await getButton(page, 'Reload Loupe').click();
  await openTab(page, 'Account');
  await getButton(page, /^Help and support/).click();

  await expect(getButton(page, 'What works offline?')).toBeVisible();
});
