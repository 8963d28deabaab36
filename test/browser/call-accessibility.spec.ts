import { sendPatientMessages } from '../support/chat';
import { sendNotification } from '../support/notifications';
import {
  collectConsoleProblems,
  expectAccessible,
  expectAccessibleDialog,
} from './accessibility-steps';
import { test } from './call-fixtures';
import { openCall } from './call-steps';
import { getComposer } from './chat-steps';
import { expect, getButton } from './fixtures';
import { chooseFile, createImageFile } from './profile-steps';

test('the call, the chat and their dialogs are accessible', async ({
  page,
  patientPage,
  practice,
  booking,
}) => {
  const consoleProblems = collectConsoleProblems(page);
  async function checkScreenWith(locator) {
    await expect(locator).toBeVisible();
    await expectAccessible(page);
  }

  await openCall(page, practice, booking);
  await checkScreenWith(page.getByText('Waiting for Meera'));
  await getButton(patientPage, 'Join call').click();
  await getButton(patientPage, 'Mute').click();
  await checkScreenWith(page.getByText('Meera is muted'));
  await expectAccessibleDialog(page, 'Notes and photos');

  sendNotification(practice);
  await checkScreenWith(getButton(page, /^Withdrawal paid/));
  // The first banner may have timed out during the check.
  sendNotification(practice, { title: 'Withdrawal failed' });
  await getButton(page, /^Withdrawal failed/).click();
  await checkScreenWith(page.getByRole('dialog', { name: 'Leave the call?' }));
  await getButton(page, 'Stay').click();

  await getButton(page, 'Chat').click();
  await checkScreenWith(page.getByText('No messages'));
  sendPatientMessages(practice.server, booking, 'Hello doctor');
  await chooseFile(page, 'Add a photo', await createImageFile());
  await expect(getButton(page, 'Remove photo')).toBeVisible();
  await expectAccessibleDialog(page, 'Back', 'Stay');
  await getButton(page, 'Send').click();
  await checkScreenWith(getButton(page, 'Open photo'));
  await getComposer(page).fill('Never sent');
  await practice.practitioner.post(`/bookings/${booking.id}/cancel`, { reason: 'Ill' });
  await checkScreenWith(page.getByText('Read-only'));
  await expectAccessibleDialog(page, 'Delete', 'Keep it');
  await getButton(page, 'Back').click();
  await checkScreenWith(page.getByText("You're not in the call"));

  expect(consoleProblems).toEqual([]);
});
