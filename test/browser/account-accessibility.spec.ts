import type { Locator } from '@playwright/test';

import { createAcceptedBooking } from '../support/bookings';
import { getLatestCode } from '../support/practitioners';
import { answerTicket, createTicket } from '../support/tickets';
import {
  collectConsoleProblems,
  expectAccessible,
  expectAccessibleDialog,
} from './accessibility-steps';
import { expect, getButton, openApp, openTab, test } from './fixtures';
import { getField } from './profile-steps';
import { requestCode } from './sign-in-steps';

const PHONE = '+919876543210';

async function expectAccessibleWith(content: Locator) {
  await expect(content).toBeVisible();
  await expectAccessible(content.page());
}

test('sign-in, consent and the not-found screen are accessible', async ({ page, server }) => {
  const consoleProblems = collectConsoleProblems(page);

  await page.goto(`${server.url}/app/no-such-screen`);
  await expectAccessibleWith(getButton(page, 'Go to Home'));
  await getButton(page, 'Go to Home').click();
  await expectAccessibleWith(getButton(page, 'Send code'));
  await requestCode(page, PHONE);
  await expectAccessible(page);
  await page.getByLabel('Six-digit code').fill(getLatestCode(server, PHONE));
  await expectAccessibleWith(page.getByRole('checkbox'));

  expect(consoleProblems).toEqual([]);
});

test('the profile is accessible', async ({ page, practice }) => {
  await openApp(page, practice, '/profile');
  const consoleProblems = collectConsoleProblems(page);

  await getButton(page, /^Specialization/).press('Enter');
  await expectAccessibleWith(page.getByRole('dialog', { name: 'Specialization' }));
  await page.getByRole('radio', { name: 'Trichology' }).press('Enter');
  await expect(getButton(page, 'Specialization, Trichology')).toBeVisible();
  await getField(page, 'Registration number').fill('KMC-1');
  await expectAccessible(page);
  await expectAccessibleDialog(page, 'Add degree certificate');
  await expectAccessibleDialog(page, 'Remove licence.pdf', 'Cancel');
  await expectAccessibleDialog(page, /^Time zone/);
  await expectAccessibleDialog(page, 'Save changes', 'Cancel');
  await getButton(page, 'Add a qualification').click();
  await expectAccessibleDialog(page, 'Remove qualification 1', 'Cancel');
  await expectAccessibleDialog(page, 'Discard', 'Keep editing');

  expect(consoleProblems).toEqual([]);
});

test('availability is accessible', async ({ page, practice }) => {
  await createAcceptedBooking(practice);
  await openApp(page, practice, '/availability');
  const consoleProblems = collectConsoleProblems(page);

  await expectAccessibleWith(getButton(page, /^Edit Monday/));
  await expectAccessibleDialog(page, /^Edit Monday/);
  await expectAccessibleDialog(page, /^Copy Monday/);
  await openTab(page, 'Dates');
  await page.getByRole('checkbox', { name: 'Monday 11 January' }).click();
  await expectAccessible(page);
  await expectAccessibleDialog(page, 'Add hours');
  await expectAccessibleDialog(page, 'Block time', 'Block');
  await expectAccessibleWith(page.getByRole('dialog', { name: 'These bookings still stand' }));
  await getButton(page, 'Close').click();
  await expectAccessibleDialog(page, /^Remove Mon 11 Jan/);
  await openTab(page, 'Preview');
  await expectAccessibleWith(page.getByRole('list', { name: 'Slots' }));

  expect(consoleProblems).toEqual([]);
});

test('notifications, settings, the account and help are accessible', async ({ page, practice }) => {
  await answerTicket(practice, (await createTicket(practice)).id);
  await openApp(page, practice, '/notifications');
  const consoleProblems = collectConsoleProblems(page);

  await expectAccessibleWith(getButton(page, /^Support replied/));
  await getButton(page, 'Notification settings').click();
  await expectAccessibleWith(page.getByRole('switch', { name: 'Payouts' }));
  await expectAccessibleDialog(page, 'Sign out', 'Cancel');
  await getButton(page, 'Back').click();
  await getButton(page, 'Back').click();
  await openTab(page, 'Account');
  await expectAccessibleWith(getButton(page, /^Help and support/));
  await getButton(page, /^Help and support/).click();
  await getButton(page, 'What works offline?').click();
  await expectAccessible(page);
  await openTab(page, 'Your tickets');
  await expectAccessibleWith(getButton(page, /Answered/));
  await getButton(page, /Answered/).click();
  await expectAccessibleWith(getButton(page, 'Send reply'));
  await getButton(page, 'Back').click();
  await getButton(page, 'Contact support').click();
  await getButton(page, 'Send ticket').click();
  await expectAccessibleWith(page.getByText('Enter a subject.'));

  expect(consoleProblems).toEqual([]);
});
