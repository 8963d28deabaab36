import assert from 'node:assert/strict';
import { once } from 'node:events';
import { readdirSync } from 'node:fs';
import net from 'node:net';
import path from 'node:path';
import { test } from 'node:test';
import { gzipSync } from 'node:zlib';
import sharp from 'sharp';
import { WebSocket } from 'ws';

import { assertRefusal } from '../support/api-client';
import { setUpBuiltServer } from '../support/built-server';
import { generatePhone, signIn } from '../support/practitioners';
import { createImage, createUploadForm } from '../support/uploads';
import { waitUntil } from '../support/wait';

const PART_START =
  '--x\r\nContent-Disposition: form-data; name="file"; filename="a.jpg"\r\n\r\nJFIF';

function createBlankPng(edgePixels: number) {
  const create = { width: edgePixels, height: edgePixels, channels: 3, background: 'black' };
  return sharp({ create, limitInputPixels: false }).png().toBuffer();
}

test('the built server, with a heap of 256 MB', async (t) => {
  const server = await setUpBuiltServer(t);
  const practitioner = await signIn(server);
  const token = await practitioner.getToken();
  const uploadFile = (bytes) => practitioner.sendRequest('POST', '/files', createUploadForm(bytes));

  await t.test('stores nothing of an upload whose connection is cut', async () => {
    const socket = net.connect(server.environment.PORT, '127.0.0.1');
    socket.end(
      `POST /files HTTP/1.1\r\nHost: loupe\r\nAuthorization: Bearer ${token}\r\n` +
        `Content-Type: multipart/form-data; boundary=x\r\nContent-Length: 9999\r\n\r\n${PART_START}`,
    );
    await once(socket.resume(), 'close');

    await server.anonymous.get('/health');
    assert.deepEqual(readdirSync(path.join(server.environment.DATA_DIR, 'files')), []);
  });

  await t.test('refuses a multipart body that has no end', async () => {
    const headers = {
      authorization: `Bearer ${token}`,
      'content-type': 'multipart/form-data; boundary=x',
    };
    const reply = await fetch(`${server.url}/files`, { method: 'POST', headers, body: PART_START });
    assert.equal(reply.status, 422);
  });

  await t.test('refuses an image that is cut off', async () => {
    for (const format of ['jpeg', 'png', 'webp']) {
      const bytes = await createImage(800, 600).toFormat(format).toBuffer();
      for (const byteCount of [0, 3, 12, 20, 40, Math.floor(bytes.length / 2)]) {
        assertRefusal(await uploadFile(bytes.subarray(0, byteCount)), 422, 'invalid_input');
      }
    }
  });

  await t.test('refuses a small image that decodes to 144 megapixels', async () => {
    assertRefusal(await uploadFile(await createBlankPng(12_000)), 422, 'invalid_input');
  });

  await t.test('scales down an image that is just under the pixel limit', async () => {
    const { body } = await uploadFile(await createBlankPng(10_000));
    const { bytes } = await practitioner.sendRequest('GET', body.url);
    assert.equal((await sharp(bytes).metadata()).width, 4096);
  });

  await t.test('refuses a small body that inflates to 100 MB', async () => {
    const headers = { 'content-type': 'application/json', 'content-encoding': 'gzip' };
    const body = gzipSync(Buffer.alloc(100_000_000, ' '));
    const reply = await fetch(`${server.url}/auth/refresh`, { method: 'POST', headers, body });
    assert.equal(reply.status, 413);
  });

  await t.test('refuses a body that is filled with invalid items', async () => {
    const items = Array(170_000).fill({});
    for (const [route, field] of [
      ['/me/availability', 'overrides'],
      ['/me/profile', 'qualifications'],
    ]) {
      assertRefusal(
        await practitioner.sendRequest('PUT', route, { [field]: items }),
        422,
        'invalid_input',
      );
    }
  });

  await t.test('drops a socket that sends frames and reads no replies', async () => {
    const socket = new WebSocket(`${server.url.replace('http', 'ws')}/ws`);
    await once(socket, 'open');
    socket.send(JSON.stringify({ event: 'auth', data: { token } }));
    socket.pause();
    const frame = JSON.stringify({ event: 'unknown', data: { clientId: 'x'.repeat(128) } });

    await waitUntil(() => {
      for (let index = 0; index < 500 && socket.bufferedAmount === 0; index += 1)
        socket.send(frame);
      // An unsolicited pong passes the heartbeat, so only the buffer limit can end the socket.
      socket.pong();
      return socket.readyState !== WebSocket.OPEN;
    }, 120_000);
  });

  await t.test('serves others while a silent SMS gateway times out', async () => {
    server.smsGateway.getStatus = () => null;
    const phone = generatePhone();
    const reply = server.anonymous.sendRequest('POST', '/auth/otp/request', { phone });
    await waitUntil(() => server.smsGateway.attempts.some(({ to }) => to === phone));

    const firstReply = await Promise.race([reply, practitioner.sendRequest('GET', '/wallet')]);

    assert.equal(firstReply.status, 200);
    assertRefusal(await reply, 503, 'sms_not_sent');
  });

  await t.test('is still up and has logged no error', async () => {
    await server.anonymous.get('/health');
    assert.deepEqual(server.listLoggedErrors(), []);
  });
});
