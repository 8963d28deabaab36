import { SECOND_MS } from '@loupe/domain/time/durations';

import { test } from './call-fixtures';
import {
  connectCall,
  expectCaptureReleased,
  expectMediaBothWays,
  expectMediaReceived,
  expectSilence,
  interceptConnection,
} from './call-steps';
import { expect, getButton } from './fixtures';

test.use({ serverOptions: { isPersistent: true } });

let connection;

test.beforeEach(async ({ page, patientPage, practice, booking }) => {
  await page.clock.install();
  connection = await interceptConnection(page);
  await connectCall(page, patientPage, practice, booking);
});

test('a call survives a server restart', async ({ page, patientPage, server }) => {
  await server.stop();
  await expect(page.getByText('Reconnecting…')).toBeVisible();

  await server.restart();

  await expect(page.getByRole('timer')).toBeVisible();
  await expectMediaBothWays(page, patientPage);
});

test('sound and picture return after a cut of 10 seconds', async ({ page, patientPage }) => {
  await connection.cutConnection();
  await page.clock.runFor(10 * SECOND_MS);

  connection.restoreConnection();

  await expect(page.getByRole('timer')).toBeVisible();
  await expectMediaBothWays(page, patientPage);
});

test('Rejoin is offered at 30 seconds, and restores the call as it was', async ({
  page,
  patientPage,
}) => {
  await getButton(page, 'Mute').click();
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 10 * SECOND_MS);
  await connection.cutConnection();

  await page.clock.runFor(29 * SECOND_MS);
  await expect(page.getByText('Reconnecting…')).toBeVisible();
  await page.clock.runFor(SECOND_MS);
  await expect(getButton(page, 'Rejoin')).toBeVisible();
  await expectCaptureReleased(page);

  await page.clock.resume();
  connection.restoreConnection();
  await getButton(page, 'Rejoin').click();
  await expect(page.getByRole('timer')).toBeVisible();
  await Promise.all([expectMediaReceived(page), expectSilence(patientPage)]);
});
