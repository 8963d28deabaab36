import { MINUTE_MS } from '@loupe/domain/time/durations';

import { test } from './call-fixtures';
import {
  connectCall,
  expectCaptureReleased,
  expectMediaBothWays,
  expectMediaReceived,
  expectSilence,
  openCall,
} from './call-steps';
import { expect, getButton } from './fixtures';

test('the practitioner waits, then both exchange video and audio', async ({
  page,
  patientPage,
  practice,
  booking,
}) => {
  await openCall(page, practice, booking);
  await expect(page.getByText('Waiting for Meera')).toBeVisible();

  await getButton(patientPage, 'Join call').click();

  await expect(page.getByRole('img', { name: "Patient's video" })).toBeVisible();
  await expectMediaBothWays(page, patientPage);
});

test('a practitioner who opened the chat is told when the patient joins', async ({
  page,
  patientPage,
  practice,
  booking,
}) => {
  await openCall(page, practice, booking);
  await getButton(page, 'Send a message').click();

  await getButton(patientPage, 'Join call').click();

  await expect(page.getByText("You're in the call with Meera")).toBeVisible();
  await page.goBack();
  await expect(page.getByRole('timer')).toBeVisible();
});

test.describe('in a connected call', () => {
  test.beforeEach(({ page, patientPage, practice, booking }) =>
    connectCall(page, patientPage, practice, booking),
  );

  test('mute reaches the other side, and unmute restores the sound', async ({
    page,
    patientPage,
  }) => {
    await getButton(page, 'Mute').click();
    await expect(patientPage.getByText('The practitioner is muted.')).toBeVisible();
    await expectSilence(patientPage);

    await getButton(page, 'Unmute').click();
    await expectMediaReceived(patientPage);
  });

  test('video continues after switching camera', async ({ page, patientPage }) => {
    await getButton(page, 'Switch camera').click();

    await expect(page.getByRole('img', { name: 'Your back camera' })).toBeVisible();
    await expectMediaReceived(patientPage);
  });

  test("the patient's mute, camera and departure are shown", async ({ page, patientPage }) => {
    await getButton(patientPage, 'Mute').click();
    await expect(page.getByText('Meera is muted')).toBeVisible();
    await getButton(patientPage, 'Stop video').click();
    await expect(page.getByText("Meera's camera is off")).toBeVisible();
    await getButton(patientPage, 'Hang up').click();
    await expect(page.getByText('Meera left the call')).toBeVisible();
  });

  test('half the slot completes the visit, and the call continues', async ({
    page,
    patientPage,
    server,
    practitioner,
    booking,
  }) => {
    server.advanceTime(10.5 * MINUTE_MS);

    await expect(page.getByRole('timer')).toHaveText(/^10:\d\d$/);
    expect((await practitioner.get(`/bookings/${booking.id}`)).status).toBe('completed');
    await expectMediaBothWays(page, patientPage);
  });

  test('hanging up frees the camera and leads to the prescription', async ({ page, booking }) => {
    await getButton(page, 'Hang up').click();

    await expect(page).toHaveURL(new RegExp(`/bookings/${booking.id}/prescription$`));
    await expect(page.getByRole('textbox', { name: 'Diagnosis' })).toBeVisible();
    await expectCaptureReleased(page);
  });

  test('a cancellation ends the call and says why', async ({ page, server, booking }) => {
    await server.office.post(`/office/bookings/${booking.id}/cancel`, { reason: 'Duplicate' });

    await expect(page.getByRole('heading', { name: "You're not in the call" })).toBeVisible();
    await expect(page.getByText('Loupe support cancelled this booking.')).toBeVisible();
    await expect(getButton(page, 'Rejoin')).toBeHidden();
    await expectCaptureReleased(page);
  });
});

test('a denied permission does not start the visit, and can be granted later', async ({
  page,
  context,
  practice,
  booking,
}) => {
  await context.clearPermissions();
  await context.grantPermissions(['microphone']);
  await openCall(page, practice, booking);

  await expect(
    page.getByRole('heading', { name: 'Allow the camera and microphone' }),
  ).toBeVisible();
  expect((await practice.practitioner.get(`/bookings/${booking.id}`)).status).toBe('accepted');

  await context.grantPermissions(['camera']);
  await getButton(page, 'Try again').click();
  await expect(page.getByText('Waiting for Meera')).toBeVisible();
});

test('a machine with no camera says so', async ({ page, practice, booking }) => {
  await page.addInitScript(() => {
    navigator.mediaDevices.getUserMedia = () =>
      Promise.reject(new DOMException('', 'NotFoundError'));
  });
  await openCall(page, practice, booking);

  await expect(page.getByText('No camera or microphone found')).toBeVisible();
});
