import { DAY_MS, MINUTE_MS, SECOND_MS } from '@loupe/domain/time/durations';
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test, type TestContext } from 'node:test';

import { assertRefusal, createApiClient } from '../support/api-client';
import { signIn } from '../support/practitioners';
import { connectSocket } from '../support/socket';
import { setUpServer, type TestServerOptions } from '../support/test-server';

async function setUpSession(testContext: TestContext, options?: TestServerOptions) {
  const server = await setUpServer(testContext, options);
  const practitioner = await signIn(server);
  const accessToken = await practitioner.getToken();
  const body = { refreshToken: practitioner.refreshToken };
  return {
    server,
    practitioner,
    accessToken,
    requestProfile: () =>
      createApiClient(server.url, () => accessToken).sendRequest('GET', '/me/profile'),
    requestRefresh: () => server.anonymous.sendRequest('POST', '/auth/refresh', body),
    signOut: () => server.anonymous.post('/auth/sign-out', body),
  };
}

test('an access token lasts 15 minutes', async (t) => {
  const { server, requestProfile } = await setUpSession(t);

  server.advanceTimeWithoutSweep(15 * MINUTE_MS - 1);
  assert.equal((await requestProfile()).status, 200);
  server.advanceTimeWithoutSweep(1);
  assertRefusal(await requestProfile(), 401, 'unauthorized');
});

test('a refresh can be repeated after its reply was lost', async (t) => {
  const { requestRefresh } = await setUpSession(t);
  await requestRefresh();

  assert.equal((await requestRefresh()).status, 200);
});

test('each refresh extends the sign-in by 30 days', async (t) => {
  const { server, requestRefresh } = await setUpSession(t);
  server.advanceTime(29 * DAY_MS);
  await requestRefresh();

  server.advanceTime(29 * DAY_MS);

  assert.equal((await requestRefresh()).status, 200);
});

test('a sign-in ends after 30 idle days', async (t) => {
  const { server, requestRefresh } = await setUpSession(t);

  server.advanceTimeWithoutSweep(30 * DAY_MS);

  assertRefusal(await requestRefresh(), 401, 'unauthorized');
});

test('sign-out revokes both tokens', async (t) => {
  const { requestProfile, requestRefresh, signOut } = await setUpSession(t);

  await signOut();

  assertRefusal(await requestProfile(), 401, 'unauthorized');
  assertRefusal(await requestRefresh(), 401, 'unauthorized');
});

test('sign-out closes the socket', async (t) => {
  const { server, practitioner, signOut } = await setUpSession(t);
  const socket = await connectSocket(server, practitioner);

  await signOut();

  assert.equal(await socket.waitForClose(), 4401);
});

test('sign-out leaves another device signed in', async (t) => {
  const { server, practitioner, signOut } = await setUpSession(t);
  server.advanceTime(30 * SECOND_MS);
  const otherDevice = await signIn(server, practitioner.phone);

  await signOut();

  assert.equal((await otherDevice.get('/me/profile')).id, practitioner.id);
});

test('the back office can end every sign-in', async (t) => {
  const { server, practitioner, requestProfile, requestRefresh } = await setUpSession(t);

  await server.office.post(`/office/practitioners/${practitioner.id}/sign-out`);

  assertRefusal(await requestProfile(), 401, 'unauthorized');
  assertRefusal(await requestRefresh(), 401, 'unauthorized');
});

test('the database file holds no token', async (t) => {
  const { server, practitioner, accessToken } = await setUpSession(t, { isPersistent: true });
  await server.stop();

  const bytes = readFileSync(server.config.databasePath);

  const values = [practitioner.phone, accessToken, practitioner.refreshToken];
  assert.deepEqual(
    values.filter((value) => bytes.includes(value)),
    [practitioner.phone],
  );
});
