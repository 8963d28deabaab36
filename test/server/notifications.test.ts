import assert from 'node:assert/strict';
import { test } from 'node:test';

import { assertRefusal } from '../support/api-client';
import { listUnreadTitles, sendNotification } from '../support/notifications';
import { signIn } from '../support/practitioners';
import { connectSocket } from '../support/socket';
import { setUpServer } from '../support/test-server';

/** A practitioner with one unread notification for each of `titles`, oldest first. */
async function setUpInbox(testContext, titles = []) {
  const server = await setUpServer(testContext);
  const practice = { server, practitioner: await signIn(server) };
  for (const title of titles) sendNotification(practice, { title });
  const { items } = await practice.practitioner.get('/notifications');
  return { ...practice, ids: items.map(({ id }) => id).reverse() };
}

test('notifications are paged newest first', async (t) => {
  const { practitioner } = await setUpInbox(t, ['A', 'B', 'C']);

  const firstPage = await practitioner.get('/notifications?limit=2');
  const lastPage = await practitioner.get(`/notifications?cursor=${firstPage.nextCursor}`);

  const titles = [firstPage, lastPage].map(({ items }) => items.map(({ title }) => title));
  assert.deepEqual(titles, [['C', 'B'], ['A']]);
});

test('marking one notification read leaves the others unread', async (t) => {
  const inbox = await setUpInbox(t, ['A', 'B']);

  const summary = await inbox.practitioner.post(`/notifications/${inbox.ids[1]}/read`);

  assert.deepEqual(summary, { count: 1, targetRoutes: ['/wallet'] });
  assert.deepEqual(await listUnreadTitles(inbox), ['A']);
});

test('marking all read leaves out what arrived after upToId', async (t) => {
  const inbox = await setUpInbox(t, ['A', 'B', 'C']);

  await inbox.practitioner.post('/notifications/read', { upToId: inbox.ids[1] });

  assert.deepEqual(await listUnreadTitles(inbox), ['C']);
});

test('marking a target read leaves other targets unread', async (t) => {
  const inbox = await setUpInbox(t, ['A']);
  sendNotification(inbox, { title: 'B', targetRoute: '/profile' });

  await inbox.practitioner.post('/notifications/read', { targetRoute: '/profile' });

  assert.deepEqual(await listUnreadTitles(inbox), ['A']);
});

test("one practitioner cannot mark another's notifications read", async (t) => {
  const inbox = await setUpInbox(t, ['A']);
  const other = await signIn(inbox.server);

  await other.post('/notifications/read');
  const reply = await other.sendRequest('POST', `/notifications/${inbox.ids[0]}/read`);

  assertRefusal(reply, 404, 'not_found');
  assert.deepEqual(await listUnreadTitles(inbox), ['A']);
});

test('the unread count stops at 100, and marking all read clears it', async (t) => {
  const { practitioner } = await setUpInbox(t, Array(150).fill('A'));

  assert.equal((await practitioner.get('/notifications/unread')).count, 100);
  assert.equal((await practitioner.post('/notifications/read')).count, 0);
});

test('a settings change keeps the settings that it does not name', async (t) => {
  const { practitioner } = await setUpInbox(t);

  await practitioner.put('/me/notification-settings', { requestSms: false });
  await practitioner.put('/me/notification-settings', { messageAlerts: false });

  assert.deepEqual(await practitioner.get('/me/notification-settings'), {
    bookingAlerts: true,
    messageAlerts: false,
    payoutAlerts: true,
    visitReminders: true,
    requestSms: false,
  });
});

for (const body of [{ requestSms: 'false' }, { accountAlerts: false }]) {
  test(`the settings change ${JSON.stringify(body)} is refused`, async (t) => {
    const { practitioner } = await setUpInbox(t);

    const reply = await practitioner.sendRequest('PUT', '/me/notification-settings', body);

    assertRefusal(reply, 422, 'invalid_input');
  });
}

for (const mutedType of ['booking', 'message', 'payout']) {
  test(`turning ${mutedType} alerts off mutes only that type`, async (t) => {
    const inbox = await setUpInbox(t);
    const socket = await connectSocket(inbox.server, inbox.practitioner);

    await inbox.practitioner.put('/me/notification-settings', { [`${mutedType}Alerts`]: false });

    for (const type of ['booking', 'message', 'payout', 'account']) {
      sendNotification(inbox, { type });
      const { isMuted } = await socket.readEvent('notification.new');
      assert.equal(isMuted, type === mutedType, type);
    }
  });
}
