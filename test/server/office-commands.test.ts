import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';

import { createCompletedBooking, createRequestedBooking, setUpPractice } from '../support/bookings';
import { runOffice, tryOffice } from '../support/office-cli';
import { createPendingPractitioner, uploadLicence } from '../support/practitioners';
import { setUpServer } from '../support/test-server';
import { createTicket } from '../support/tickets';
import { PDF_BYTES } from '../support/uploads';

async function setUpReview(testContext) {
  const server = await setUpServer(testContext);
  const practitioner = await createPendingPractitioner(server);
  const output = await runOffice(server, 'practitioners', 'review', practitioner.id);
  const approvalArgs = output.match(/npm run office -- (.+)/)[1].split(' ');
  return { server, practitioner, output, approvalArgs };
}

test('a review saves the documents and prints the command that approves the profile', async (t) => {
  const { server, output, approvalArgs } = await setUpReview(t);

  assert.match(output, /Registration +KMC-48213/);
  assert.deepEqual(readFileSync(output.match(/\S+license\.pdf/)[0]), PDF_BYTES);
  assert.equal(await runOffice(server, ...approvalArgs), 'Dr Nandini Rao is approved.\n');
});

test('an approval is refused if the credentials changed after the review', async (t) => {
  const { server, practitioner, approvalArgs } = await setUpReview(t);
  await uploadLicence(practitioner);

  assert.deepEqual(await tryOffice(server, ...approvalArgs), {
    exitCode: 1,
    output: 'error: The profile changed after you opened it. Review it again.\n',
  });
});

test('a suspension reaches the practitioner with its reason', async (t) => {
  const { server, practitioner } = await setUpPractice(t);

  await runOffice(server, 'practitioners', 'suspend', practitioner.id, '--reason', 'Lapsed');

  assert.equal((await practitioner.get('/me/profile')).suspensionReason, 'Lapsed');
});

test('a lost phone is found by its number as people type it, and signed out', async (t) => {
  const { server, practitioner } = await setUpPractice(t);
  await createPendingPractitioner(server);
  const typedPhone = `0${practitioner.phone.slice(3, 8)} ${practitioner.phone.slice(8)}`;

  const output = await runOffice(server, 'practitioners', 'list', '--search', typedPhone);
  await runOffice(server, 'practitioners', 'sign-out', ...output.match(/[\da-f-]{36}/g));

  assert.equal((await practitioner.sendRequest('GET', '/wallet')).status, 401);
});

test('a refund reaches the platform and the audit trail', async (t) => {
  const practice = await setUpPractice(t);
  const { server } = practice;
  const { id } = await createCompletedBooking(practice);

  await runOffice(server, 'bookings', 'refund', id, '--reason', 'Charged twice');

  assert.equal((await server.listPlatformEvents('refund.requested'))[0].bookingId, id);
  assert.match(
    await runOffice(server, 'audit', '--id', id),
    /office.*POST \/office\/bookings\/:id\/refund/,
  );
});

test('a ticket shows its answer', async (t) => {
  const practice = await setUpPractice(t);
  const { id } = await createTicket(practice);

  await runOffice(practice.server, 'tickets', 'reply', id, 'We sent it today.');

  assert.match(
    await runOffice(practice.server, 'tickets', 'show', id),
    /answered.*Reply +We sent it today/s,
  );
});

test("a user's text cannot send control codes to the terminal", async (t) => {
  const practice = await setUpPractice(t);
  await createTicket(practice, { subject: 'Late\u001B[2J\u202Epayout' });

  assert.match(await runOffice(practice.server, 'tickets', 'list'), /Late \[2J payout/);
});

test('an undelivered webhook is listed with its booking and its error', async (t) => {
  const practice = await setUpPractice(t);
  practice.server.platformWebhook.isDown = true;
  const { id } = await createRequestedBooking(practice);

  const output = await runOffice(practice.server, 'webhooks');

  assert.match(output, new RegExp(`booking.updated.*Receiver is down.*${id}`, 's'));
});

test('an id is read whatever its case and spacing', async (t) => {
  const practice = await setUpPractice(t);
  const { id } = await createTicket(practice);

  const output = await runOffice(practice.server, 'tickets', 'close', ` ${id.toUpperCase()} `);

  assert.equal(output, '"Payout is late" is closed.\n');
});

test('a reference given for an id is named as the cause', async (t) => {
  const { output } = await tryOffice(await setUpServer(t), 'payouts', 'process', 'W-E4XY9S9A');

  assert.match(output, /Give the 36-character id/);
});

test('a wrong key is named as the cause', async (t) => {
  const { url } = await setUpServer(t);

  const { output } = await tryOffice({ url, config: { officeApiKey: 'wrong' } }, 'webhooks');

  assert.equal(output, `error: ${url} does not accept OFFICE_API_KEY.\n`);
});
