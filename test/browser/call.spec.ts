import { test } from './call-fixtures';
import {
  connectCall,
  expectCaptureReleased,
  expectMediaBothWays,
  expectMediaReceived,
  expectSilence,
  listTrackStates,
  openCall,
  waitInCall,
} from './call-steps';
import { expect, getButton, openApp } from './fixtures';

/** `page.goBack` would wait for a navigation that the app cancels. */
async function pressBrowserBack(page) {
  const session = await page.context().newCDPSession(page);
  const { entries, currentIndex } = await session.send('Page.getNavigationHistory');
  await session.send('Page.navigateToHistoryEntry', { entryId: entries[currentIndex - 1].id });
}

test('the practitioner waits, then both exchange video and audio', async ({
  page,
  patientPage,
  practice,
  booking,
}) => {
  await waitInCall(page, practice, booking);

  await getButton(patientPage, 'Join call').click();

  await expect(page.getByRole('img', { name: "Patient's video" })).toBeVisible();
  await expectMediaBothWays(page, patientPage);
});

test.describe('in a connected call', () => {
  test.beforeEach(({ page, patientPage, practice, booking }) =>
    connectCall(page, patientPage, practice, booking),
  );

  test('mute silences the other side until unmute', async ({ page, patientPage }) => {
    await getButton(page, 'Mute').click();
    await expect(patientPage.getByText('The practitioner is muted.')).toBeVisible();
    await expectSilence(patientPage);

    await getButton(page, 'Unmute').click();
    await expectMediaReceived(patientPage);
  });

  test('video continues after switching camera', async ({ page, patientPage }) => {
    await getButton(page, 'Switch camera').click();

    await expect(page.getByRole('img', { name: 'Your back camera' })).toBeVisible();
    expect(await page.evaluate(() => window.requestedFacingMode)).toBe('environment');
    await expectMediaReceived(patientPage);
  });

  test('hanging up frees the camera and leads to the prescription', async ({ page }) => {
    await getButton(page, 'Hang up').click();

    await expect(page.getByRole('textbox', { name: 'Diagnosis' })).toBeVisible();
    await expectCaptureReleased(page);
  });
});

test.describe('while waiting for the patient', () => {
  test.beforeEach(({ page, practice, booking }) => waitInCall(page, practice, booking));

  test('a cancellation ends the call and says why', async ({ page, server, booking }) => {
    await server.office.post(`/office/bookings/${booking.id}/cancel`, { reason: 'Duplicate' });
    server.advanceTime(1);

    await expect(page.getByRole('heading', { name: "You're not in the call" })).toBeVisible();
    await expect(page.getByText('Loupe support cancelled this booking.')).toBeVisible();
    await expect(getButton(page, 'Rejoin')).toBeHidden();
    await expectCaptureReleased(page);
  });

  test('the chat leads back to the same call', async ({ page }) => {
    await getButton(page, 'Send a message').click();

    await getButton(page, 'Return to call').click();

    await expect(page.getByText('Waiting for Meera')).toBeVisible();
    expect(await listTrackStates(page)).toEqual(['live', 'live']);
  });
});

test("the browser's Back button asks before it ends the call", async ({
  page,
  practice,
  booking,
}) => {
  await openApp(page, practice, `/bookings/${booking.id}`);
  await getButton(page, 'Join call').click();
  await expect(page.getByText('Waiting for Meera')).toBeVisible();

  await pressBrowserBack(page);
  await getButton(page, 'Leave call').click();

  await expect(page).toHaveURL(`${practice.server.url}/app/bookings/${booking.id}`);
  await expectCaptureReleased(page);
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
