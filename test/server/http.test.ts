import assert from 'node:assert/strict';
import { test } from 'node:test';

import { signIn } from '../support/practitioners';
import { setUpServer } from '../support/test-server';
import { waitUntil } from '../support/wait';

test('a refusal carries the security headers too', async (t) => {
  const server = await setUpServer(t);

  const { headers } = await server.anonymous.sendRequest('GET', '/wallet');

  assert.match(headers.get('strict-transport-security'), /max-age=31536000/);
  assert.match(headers.get('content-security-policy'), /default-src 'self'/);
  assert.equal(headers.get('x-content-type-options'), 'nosniff');
  assert.equal(headers.get('referrer-policy'), 'no-referrer');
  assert.equal(headers.get('cache-control'), 'no-store');
  assert.equal(headers.get('x-powered-by'), null);
});

test("a request is logged by its route pattern, under the reply's request id", async (t) => {
  const server = await setUpServer(t);

  const { headers } = await server.anonymous.sendRequest('GET', '/rx/secret-token?q=secret');

  const requestId = headers.get('x-request-id');
  const line = await waitUntil(() => server.logLines.find((text) => text.includes(requestId)));
  const { method, route, status } = JSON.parse(line);
  assert.deepEqual({ method, route, status }, { method: 'GET', route: '/rx/:token', status: 404 });
  assert.doesNotMatch(line, /secret/);
});

test('a refusal quotes at most 300 characters of the input', async (t) => {
  const practitioner = await signIn(await setUpServer(t));
  const body = { ['k'.repeat(5000)]: true };

  const reply = await practitioner.sendRequest('PUT', '/me/notification-settings', body);

  assert.match(reply.body.message, /^Check request\. .{300}\.$/);
});
