import { createCompletedBooking, createRequestedBooking } from '../support/bookings';
import { createJoinableBooking } from '../support/calls';
import {
  collectConsoleProblems,
  expectAccessible,
  expectAccessibleDialog,
} from './accessibility-steps';
import { getCard, ROHAN, uploadPhotos } from './booking-steps';
import { expect, getButton, openApp, openTab, test } from './fixtures';

test('Home and every booking screen, sheet and dialog are accessible', async ({
  page,
  practice,
}) => {
  test.slow();
  const photoUrls = await uploadPhotos(practice, 2);
  await createCompletedBooking(practice, { photoUrls });
  await createJoinableBooking(practice, { photoUrls });
  await createRequestedBooking(practice, ROHAN);
  await openApp(page, practice);
  const consoleProblems = collectConsoleProblems(page);
  await expect(getCard(page, 'Meera')).toHaveCount(2);
  await expectAccessible(page);

  await openTab(page, 'Bookings');
  await expect(getCard(page, 'Rohan')).toBeVisible();
  await expectAccessible(page);
  await expectAccessibleDialog(page, /^Decline/);
  await getCard(page, 'Rohan').click();
  await expect(page.getByRole('heading', { name: 'Timeline' })).toBeVisible();
  await expectAccessible(page);
  await getButton(page, 'Back').click();

  await getButton(page, 'Search past visits').click();
  await expect(getCard(page, 'Meera')).toContainText('Prescription due');
  await expectAccessible(page);

  await openTab(page, 'Upcoming');
  await expectAccessibleDialog(page, 'Cancel the rest of today');
  await expectAccessible(page);

  await getCard(page, 'Meera').click();
  await expectAccessibleDialog(page, 'Compare photos');
  await expectAccessible(page);
  await expectAccessibleDialog(page, 'Open photo 1 of 2');
  await expectAccessibleDialog(page, 'Mark complete', 'No, go back');

  await getButton(page, 'More actions').click();
  await expect(getButton(page, /^Cancel this visit/)).toBeVisible();
  await expectAccessible(page);
  await getButton(page, /^Cancel this visit/).click();
  await expect(getButton(page, 'Cancel visit and refund')).toBeVisible();
  await expectAccessible(page);

  expect(consoleProblems).toEqual([]);
});
