import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import https from 'node:https';
import net from 'node:net';
import path from 'node:path';
import { pipeline } from 'node:stream';
import { json } from 'node:stream/consumers';
import { test } from 'node:test';
import tls from 'node:tls';
import { WebSocket } from 'ws';

import { setUpBuiltServer } from '../support/built-server';
import { generatePhone, signIn } from '../support/practitioners';
import { createTemporaryDirectory, runBuiltProgram } from '../support/release';
import { setUpServer } from '../support/test-server';

const directory = createTemporaryDirectory();
const OPENSSL_ARGS =
  'req -x509 -newkey rsa:2048 -nodes -days 1 -subj /CN=loupe -addext subjectAltName=IP:127.0.0.1 -keyout key.pem -out cert.pem';
execFileSync('openssl', OPENSSL_ARGS.split(' '), { cwd: directory, stdio: 'pipe' });
const TLS_SETTINGS = {
  PUBLIC_URL: 'https://127.0.0.1',
  TLS_CERT_FILE: path.join(directory, 'cert.pem'),
  TLS_KEY_FILE: path.join(directory, 'key.pem'),
};
const cert = readFileSync(TLS_SETTINGS.TLS_CERT_FILE);
const key = readFileSync(TLS_SETTINGS.TLS_KEY_FILE);

/** fetch has no option that trusts one certificate. */
function createHttpsClient(url: string) {
  async function post(route: string, body: object) {
    const options = {
      method: 'POST',
      ca: cert,
      headers: { 'content-type': 'application/json' },
      agent: false,
    };
    const [response] = await once(
      https.request(url + route, options).end(JSON.stringify(body)),
      'response',
    );
    return json(response);
  }
  return { post };
}

/** Signs in over HTTPS, authenticates over WSS, and returns the name of the first event. */
async function connectOverTls(server, url: string) {
  const practitioner = await signIn({ ...server, anonymous: createHttpsClient(url) });
  const socket = new WebSocket(`${url.replace('https', 'wss')}/ws`, { ca: cert });
  await once(socket, 'open');
  socket.send(JSON.stringify({ event: 'auth', data: { token: await practitioner.getToken() } }));
  const [frame] = await once(socket, 'message');
  socket.terminate();
  return JSON.parse(frame).event;
}

test('with its own certificate', async (t) => {
  const server = await setUpBuiltServer(t, TLS_SETTINGS);
  const environment = { ...server.environment, PUBLIC_URL: server.url };

  await t.test('the server speaks HTTPS and WSS', async () => {
    assert.equal(await connectOverTls(server, server.url), 'ready');
  });

  await t.test('plain HTTP gets no reply', () =>
    assert.rejects(fetch(`${server.url.replace('https', 'http')}/health`)),
  );

  await t.test('the back office connects only if it trusts the certificate', async () => {
    const trustingEnvironment = { ...environment, NODE_EXTRA_CA_CERTS: TLS_SETTINGS.TLS_CERT_FILE };
    assert.equal(
      (await runBuiltProgram('office.js', ['webhooks'], trustingEnvironment)).exitCode,
      0,
    );
    assert.match(
      (await runBuiltProgram('office.js', ['webhooks'], environment)).output,
      /self-signed/,
    );
  });
});

test('HTTPS and WSS work through a proxy that terminates TLS', async (t) => {
  const server = await setUpBuiltServer(t, {
    PUBLIC_URL: 'https://127.0.0.1',
    TRUST_PROXY: 'loopback',
  });
  const proxy = tls.createServer({ cert, key }, (client) =>
    pipeline(client, net.connect(server.environment.PORT, '127.0.0.1'), client, () => undefined),
  );
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  t.after(() => proxy.close());

  assert.equal(await connectOverTls(server, `https://127.0.0.1:${proxy.address().port}`), 'ready');
});

for (const [trustProxy, expectedStatuses] of [
  ['loopback', [200, 200, 429]],
  [undefined, [200, 429, 429]],
]) {
  test(`rate limits ${trustProxy ? 'use' : 'ignore'} X-Forwarded-For when TRUST_PROXY is ${trustProxy}`, async (t) => {
    const signInLimits = { perPhonePerDay: 10, perAddressPerHour: 1, overallPerMinute: 10 };
    const { anonymous } = await setUpServer(t, { trustProxy, signInLimits });

    const statuses = [];
    for (const address of ['192.0.2.1', '192.0.2.2', '192.0.2.1']) {
      const headers = { 'x-forwarded-for': address };
      const body = { phone: generatePhone() };
      statuses.push(
        (await anonymous.sendRequest('POST', '/auth/otp/request', body, headers)).status,
      );
    }

    assert.deepEqual(statuses, expectedStatuses);
  });
}
