import assert from 'node:assert/strict';
import { test } from 'node:test';

import { assertRefusal } from '../support/api-client';
import { listUnreadTitles } from '../support/notifications';
import { createPendingPractitioner, signIn } from '../support/practitioners';
import { setUpServer } from '../support/test-server';
import { answerTicket, createTicket, TICKET } from '../support/tickets';
import { uploadImage } from '../support/uploads';

/** The practitioner is pending, because support must work before approval. */
async function setUpTicket(testContext) {
  const server = await setUpServer(testContext);
  const practitioner = await createPendingPractitioner(server);
  const { id } = await createTicket({ practitioner });
  return { server, practitioner, id };
}

test('an answered ticket is listed with its reply', async (t) => {
  const setup = await setUpTicket(t);

  await answerTicket(setup, setup.id);

  const [ticket] = (await setup.practitioner.get('/tickets')).items;
  assert.deepEqual(ticket, {
    ...ticket,
    ...TICKET,
    status: 'answered',
    replies: [{ from: 'support', text: 'We sent it today.', at: ticket.createdAt }],
  });
});

test("an answer's notification links to the ticket and does not quote it", async (t) => {
  const setup = await setUpTicket(t);

  await answerTicket(setup, setup.id, 'Meera was refunded.');

  const [notification] = (await setup.practitioner.get('/notifications')).items;
  assert.equal(notification.targetRoute, `/help/tickets/${setup.id}`);
  assert.doesNotMatch(JSON.stringify(notification), /Meera|Payout is late/);
});

test("a practitioner's reply makes an answered ticket open again", async (t) => {
  const setup = await setUpTicket(t);
  await answerTicket(setup, setup.id);

  const ticket = await setup.practitioner.post(`/tickets/${setup.id}/reply`, { text: 'Not yet.' });

  const senders = ticket.replies.map(({ from }) => from);
  assert.deepEqual([ticket.status, senders], ['open', ['support', 'practitioner']]);
});

test('a closed ticket takes no reply from either side', async (t) => {
  const { server, practitioner, id } = await setUpTicket(t);
  await server.office.post(`/office/tickets/${id}/close`);

  const replies = await Promise.all([
    practitioner.sendRequest('POST', `/tickets/${id}/reply`, { text: 'Hello' }),
    server.office.sendRequest('POST', `/office/tickets/${id}/reply`, { text: 'Hello' }),
  ]);

  for (const reply of replies) assertRefusal(reply, 409, 'ticket_closed');
});

test('closing a ticket twice notifies once', async (t) => {
  const setup = await setUpTicket(t);

  await setup.server.office.post(`/office/tickets/${setup.id}/close`);
  await setup.server.office.post(`/office/tickets/${setup.id}/close`);

  assert.deepEqual(await listUnreadTitles(setup), ['Your ticket was closed']);
});

test('the back office pages through tickets of a status, oldest first', async (t) => {
  const setup = await setUpTicket(t);
  await answerTicket(setup, (await createTicket(setup)).id);
  const newest = await createTicket(setup);
  const path = '/office/tickets?status=open&limit=1';

  const firstPage = await setup.server.office.get(path);
  const lastPage = await setup.server.office.get(`${path}&cursor=${firstPage.nextCursor}`);

  assert.deepEqual(
    [firstPage.items[0].id, lastPage.items[0].id, lastPage.nextCursor],
    [setup.id, newest.id, null],
  );
});

test('the back office can read a screenshot only once it is attached', async (t) => {
  const setup = await setUpTicket(t);
  const attachmentUrl = await uploadImage(setup.practitioner);
  assert.equal((await setup.server.office.sendRequest('GET', attachmentUrl)).status, 404);

  await createTicket(setup, { attachmentUrl });

  assert.equal((await setup.server.office.sendRequest('GET', attachmentUrl)).status, 200);
});

test("a ticket cannot attach another practitioner's file", async (t) => {
  const { server, practitioner } = await setUpTicket(t);
  const attachmentUrl = await uploadImage(await signIn(server));

  const reply = await practitioner.sendRequest('POST', '/tickets', { ...TICKET, attachmentUrl });

  assert.deepEqual([reply.status, Object.keys(reply.body.fields)], [422, ['attachmentUrl']]);
});

test('a refused ticket names each missing or oversized field', async (t) => {
  const { practitioner } = await setUpTicket(t);
  const body = { subject: ' \n', message: 'x'.repeat(4001) };

  const reply = await practitioner.sendRequest('POST', '/tickets', body);

  assert.deepEqual(reply.body.fields, {
    category: 'Choose a category.',
    subject: 'Enter a subject.',
    message: 'Use at most 4000 characters.',
  });
});

test('a repeated Idempotency-Key adds one reply', async (t) => {
  const { practitioner, id } = await setUpTicket(t);
  const sendReply = () =>
    practitioner.post(`/tickets/${id}/reply`, { text: 'Any news?' }, { 'Idempotency-Key': 'a' });

  await sendReply();

  assert.equal((await sendReply()).replies.length, 1);
});

test('only unanswered tickets count towards the limit of 20', async (t) => {
  const setup = await setUpTicket(t);
  for (let count = 1; count < 20; count += 1) await createTicket(setup);

  const reply = await setup.practitioner.sendRequest('POST', '/tickets', TICKET);
  await answerTicket(setup, setup.id);

  assertRefusal(reply, 409, 'too_many_open_tickets');
  assert.equal((await createTicket(setup)).status, 'open');
});

test('a ticket with 100 replies takes another from support only', async (t) => {
  const setup = await setUpTicket(t);
  const path = `/tickets/${setup.id}/reply`;
  for (let count = 0; count < 100; count += 1) await answerTicket(setup, setup.id);

  const reply = await setup.practitioner.sendRequest('POST', path, { text: 'Hello' });

  assertRefusal(reply, 409, 'ticket_full');
  assert.equal((await answerTicket(setup, setup.id)).replies.length, 101);
});
