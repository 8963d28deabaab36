import { DAY_MS, MINUTE_MS } from '@loupe/domain/time/durations';

import { createAcceptedBooking, createCompletedBooking } from '../support/bookings';
import { createJoinableBooking } from '../support/calls';
import { suspendPractitioner } from '../support/practitioners';
import { sharePrescription } from '../support/prescriptions';
import { ROHAN, uploadPhotos } from './booking-steps';
import { expect, getButton, openApp, test } from './fixtures';
import { waitForSocket } from './socket-steps';

test('acceptance 8: Join call is disabled until 10 minutes before the start', async ({
  page,
  practice,
}) => {
  const { id, slot } = await createAcceptedBooking(practice);
  practice.server.setTime(Date.parse(slot.start) - 30 * MINUTE_MS);
  await openApp(page, practice, `/bookings/${id}`);
  await expect(page.getByText('The call opens in 20 min')).toBeVisible();
  await expect(getButton(page, 'Join call')).toBeDisabled();

  practice.server.advanceTime(20 * MINUTE_MS);

  await expect(getButton(page, 'Join call')).toBeEnabled();
});

test('Mark complete without a call asks how the visit was held, then opens the editor', async ({
  page,
  practice,
}) => {
  const { id } = await createJoinableBooking(practice);
  await openApp(page, practice, `/bookings/${id}`);

  await getButton(page, 'Mark complete').click();
  await expect(
    page.getByRole('heading', { name: 'Was this visit held another way?' }),
  ).toBeVisible();
  await getButton(page, 'Yes, mark complete').click();

  await expect(page).toHaveURL(new RegExp(`/bookings/${id}/prescription`));
});

test('a finished visit leads to the next patient, and Back then leads to Home', async ({
  page,
  practice,
}) => {
  const finished = await createCompletedBooking(practice);
  await sharePrescription({ ...practice, booking: finished });
  await createAcceptedBooking(practice, ROHAN);
  await openApp(page, practice, `/bookings/${finished.id}`);

  await getButton(page, 'Next: Rohan, 10:20 am').click();
  await expect(page.getByRole('heading', { name: 'Rohan, 41, male' })).toBeVisible();
  await getButton(page, 'Back').click();

  await expect(page.getByRole('heading', { name: /^Good morning/ })).toBeVisible();
});

test('cancelling a visit keeps a typed reason until it is sent', async ({ page, practice }) => {
  const { id } = await createAcceptedBooking(practice);
  await openApp(page, practice, `/bookings/${id}`);
  await getButton(page, 'More actions').click();
  await getButton(page, /^Cancel this visit/).click();

  await page.getByLabel('Reason', { exact: true }).fill('Called to the ward');
  await getButton(page.getByRole('dialog', { name: /^Cancel/ }), 'Close').click();
  await getButton(page, 'Keep editing').click();
  await getButton(page, 'Cancel visit and refund').click();

  await expect(page.getByRole('listitem').last()).toHaveText(
    /Cancelled by you.*Called to the ward/,
  );
});

test('a photo opens at full resolution, swipes and zooms', async ({ page, practice }) => {
  const photoUrls = await uploadPhotos(practice, 2);
  const { id } = await createAcceptedBooking(practice, { photoUrls });
  await openApp(page, practice, `/bookings/${id}`);
  const viewer = page.getByRole('dialog');

  await Promise.all([
    page.waitForRequest(/size=full/),
    getButton(page, 'Open photo 1 of 2').click(),
  ]);
  await expect(viewer.getByText('Loading full detail')).toHaveCount(0);
  await page.mouse.move(360, 400);
  await page.mouse.down();
  await page.mouse.move(20, 400, { steps: 10 });
  await page.mouse.up();
  await expect(viewer.getByText('2 of 2')).toBeVisible();

  // A loaded machine can space the two taps too far apart, so the gesture is retried.
  const getPhotoWidth = async () =>
    (await viewer.getByRole('img', { name: 'Photo 2' }).boundingBox()).width;
  await expect(async () => {
    await page.mouse.dblclick(195, 400);
    await expect.poll(getPhotoWidth, { timeout: 2000 }).toBeGreaterThan(800);
  }).toPass();
});

test("an earlier photo is shown beside this visit's, each with its date", async ({
  page,
  practice,
}) => {
  await createCompletedBooking(practice, { photoUrls: await uploadPhotos(practice, 1) });
  practice.server.setTime('2027-01-25T09:00:00+05:30');
  const { id } = await createAcceptedBooking(practice, {
    photoUrls: await uploadPhotos(practice, 1),
  });
  await openApp(page, practice, `/bookings/${id}`);

  await getButton(page, 'Compare photos').click();

  await expect(page.getByRole('group')).toHaveText([/Earlier11 Jan 2027/, /This visit25 Jan 2027/]);
  await expect(page.getByRole('group').getByRole('img', { name: 'Photo 1' })).toHaveCount(2);
  const earlierPane = await page.getByRole('group', { name: 'Earlier' }).boundingBox();
  const currentPane = await page.getByRole('group', { name: 'This visit' }).boundingBox();
  expect(currentPane.x).toBeGreaterThan(earlierPane.x + earlierPane.width);
});

test('an old visit that is on screen locks at suspension and says why', async ({
  page,
  practice,
}) => {
  const { id } = await createCompletedBooking(practice);
  practice.server.advanceTime(7 * DAY_MS);
  await openApp(page, practice, `/bookings/${id}`);
  await expect(page.getByText('Cracked, itchy palms')).toBeVisible();
  await waitForSocket(practice);

  await suspendPractitioner(practice.server, practice.practitioner);

  await expect(page.getByText('over 7 days ago while your account is suspended')).toBeVisible();
  await expect(page.getByText('Cracked, itchy palms')).toBeHidden();
});
