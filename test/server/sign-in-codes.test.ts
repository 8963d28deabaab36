import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@loupe/domain/time/durations';
import { DEFAULT_SIGN_IN_LIMITS } from '@loupe/server/auth/rate-limits';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { assertRefusal } from '../support/api-client';
import { generatePhone, getLatestCode, signIn } from '../support/practitioners';
import { setUpServer, type TestServer } from '../support/test-server';

const PHONE = '+919876543210';

function requestCode(server: TestServer, phone = PHONE) {
  return server.anonymous.sendRequest('POST', '/auth/otp/request', { phone });
}

function verifyCode(server: TestServer, fields = {}) {
  const body = { phone: PHONE, code: getLatestCode(server, PHONE), ...fields };
  return server.anonymous.sendRequest('POST', '/auth/otp/verify', body);
}

async function verifyWrongCode(server: TestServer, attemptCount = 1) {
  const code = getLatestCode(server, PHONE) === '000000' ? '111111' : '000000';
  for (let index = 1; index < attemptCount; index += 1) await verifyCode(server, { code });
  return verifyCode(server, { code });
}

test("a new number gets a draft account in the phone's time zone", async (t) => {
  const server = await setUpServer(t);
  await requestCode(server);

  const { body } = await verifyCode(server, { timeZone: 'Asia/Kathmandu' });

  const { phone, status, timeZone } = body.practitioner;
  assert.deepEqual([phone, status, timeZone], [PHONE, 'draft', 'Asia/Kathmandu']);
});

test('different spellings of a number reach one account', async (t) => {
  const server = await setUpServer(t);
  const { id } = await signIn(server, PHONE);
  server.advanceTime(30 * SECOND_MS);

  await requestCode(server, '+91 98765-43210');
  const { body } = await verifyCode(server, { phone: '+91 0 9876543210' });

  assert.equal(body.practitioner.id, id);
});

test('an invalid number is refused', async (t) => {
  assertRefusal(await requestCode(await setUpServer(t), '12345'), 422, 'invalid_input');
});

test('every code has six digits, leading zeros included', async (t) => {
  const server = await setUpServer(t);

  for (let index = 0; index < 100; index += 1) await requestCode(server, generatePhone());

  assert.equal(server.smsGateway.messages.filter(({ text }) => /^\d{6} /.test(text)).length, 100);
});

test('a code works once', async (t) => {
  const server = await setUpServer(t);
  await signIn(server, PHONE);

  assertRefusal(await verifyCode(server), 400, 'code_expired');
});

test('a code expires after 5 minutes', async (t) => {
  const server = await setUpServer(t);
  await requestCode(server);

  server.advanceTime(5 * MINUTE_MS);

  assertRefusal(await verifyCode(server), 400, 'code_expired');
});

test('the right code still works after four wrong ones', async (t) => {
  const server = await setUpServer(t);
  await requestCode(server);

  assertRefusal(await verifyWrongCode(server, 4), 400, 'wrong_code');

  assert.equal((await verifyCode(server)).status, 200);
});

test('five wrong codes lock the number, even across a resend', async (t) => {
  const server = await setUpServer(t);
  await requestCode(server);
  await verifyWrongCode(server, 3);
  server.advanceTime(30 * SECOND_MS);
  await requestCode(server);

  await verifyWrongCode(server, 2);

  assertRefusal(await verifyCode(server), 429, 'phone_locked');
});

test('a lock lasts 15 minutes', async (t) => {
  const server = await setUpServer(t);
  await requestCode(server);
  await verifyWrongCode(server, 5);

  server.advanceTime(15 * MINUTE_MS - 1);
  assertRefusal(await requestCode(server), 429, 'phone_locked');
  server.advanceTime(1);
  await requestCode(server);

  assert.equal((await verifyCode(server)).status, 200);
});

test('a resend within 30 seconds is refused with the remaining time', async (t) => {
  const server = await setUpServer(t);
  await requestCode(server);
  server.advanceTime(10 * SECOND_MS);

  const reply = await requestCode(server);

  assertRefusal(reply, 429, 'resend_too_soon');
  assert.equal(reply.headers.get('retry-after'), '20');
});

test('a number gets 10 codes a day', async (t) => {
  const server = await setUpServer(t, { signInLimits: DEFAULT_SIGN_IN_LIMITS });

  for (let index = 0; index < 11; index += 1) {
    await requestCode(server);
    server.advanceTime(HOUR_MS);
  }

  assert.equal(server.smsGateway.messages.length, 10);
});

test('an address gets 60 codes an hour', async (t) => {
  const server = await setUpServer(t, { signInLimits: DEFAULT_SIGN_IN_LIMITS });

  for (let index = 0; index < 61; index += 1) await requestCode(server, generatePhone());

  assert.equal(server.smsGateway.messages.length, 60);
});

test('the server sends 300 codes a minute overall', async (t) => {
  const signInLimits = { ...DEFAULT_SIGN_IN_LIMITS, perAddressPerHour: 1000 };
  const server = await setUpServer(t, { signInLimits });

  for (let index = 0; index < 301; index += 1) await requestCode(server, generatePhone());

  assert.equal(server.smsGateway.messages.length, 300);
});

test('a code that cannot be sent is reported, and can be requested again at once', async (t) => {
  const server = await setUpServer(t);

  server.smsGateway.isDown = true;
  assertRefusal(await requestCode(server), 503, 'sms_not_sent');
  server.smsGateway.isDown = false;

  assert.equal((await requestCode(server)).status, 200);
});
