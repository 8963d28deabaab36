import { DAY_MS } from '@loupe/domain/time/durations';
import assert from 'node:assert/strict';
import { once } from 'node:events';
import http from 'node:http';
import path from 'node:path';
import { test, type TestContext } from 'node:test';

import { assertRefusal } from '../support/api-client';
import { signIn } from '../support/practitioners';
import { setUpServer } from '../support/test-server';
import { createTicket } from '../support/tickets';
import { createImageForm, createUploadForm, PDF_BYTES, uploadImage } from '../support/uploads';
import { waitUntil } from '../support/wait';

async function sendImage(client) {
  return client.sendRequest('POST', '/files', await createImageForm());
}

/** A practitioner whose one upload is recorded as 1 GB. */
async function setUpFullQuota(testContext: TestContext) {
  const server = await setUpServer(testContext);
  const practitioner = await signIn(server);
  const url = await uploadImage(practitioner);
  const sql = 'UPDATE files SET byteCount = 1000000000 WHERE id = :id';
  server.getContext().db.runStatement(sql, { id: path.basename(url) });
  return { server, practitioner, url };
}

/** A practitioner with 50 uploads that have sent their headers and nothing else. */
async function setUpStalledUploads(testContext: TestContext) {
  const server = await setUpServer(testContext);
  const practitioner = await signIn(server);
  const headers = {
    authorization: `Bearer ${await practitioner.getToken()}`,
    'content-type': 'multipart/form-data; boundary=x',
    expect: '100-continue',
  };
  const requests = Array.from({ length: 50 }, () =>
    http.request(`${server.url}/files`, { method: 'POST', headers }).on('error', () => undefined),
  );
  await Promise.all(requests.map((request) => once(request, 'continue')));
  return { server, practitioner, requests };
}

test('an upload is recorded with the size of the image and its thumbnail', async (t) => {
  const server = await setUpServer(t);
  const practitioner = await signIn(server);

  const url = await uploadImage(practitioner);

  const image = await practitioner.sendRequest('GET', url);
  const thumbnail = await practitioner.sendRequest('GET', `${url}?size=thumbnail`);
  const byteCount = server.getContext().db.getNumber('SELECT byteCount FROM files');
  assert.equal(byteCount, image.bytes.length + thumbnail.bytes.length);
});

test('1 GB of uploads in use blocks the next for exactly a day', async (t) => {
  const { server, practitioner, url } = await setUpFullQuota(t);
  await createTicket({ practitioner }, { attachmentUrl: url });

  server.advanceTime(DAY_MS - 1);
  assertRefusal(await sendImage(practitioner), 409, 'upload_quota_exceeded');
  server.advanceTime(1);
  assert.equal((await sendImage(practitioner)).status, 200);
});

test('1 GB of unused uploads blocks the next until they are deleted', async (t) => {
  const { server, practitioner } = await setUpFullQuota(t);

  server.advanceTime(29 * DAY_MS);
  assertRefusal(await sendImage(practitioner), 409, 'upload_quota_exceeded');
  server.advanceTime(DAY_MS);
  assert.equal((await sendImage(practitioner)).status, 200);
});

test('the quota covers credential documents', async (t) => {
  const { practitioner } = await setUpFullQuota(t);
  const form = createUploadForm(PDF_BYTES, 'scan.pdf', { kind: 'degree' });

  const reply = await practitioner.sendRequest('POST', '/me/documents', form);

  assertRefusal(reply, 409, 'upload_quota_exceeded');
});

test('a 51st upload at once is refused', async (t) => {
  const { practitioner } = await setUpStalledUploads(t);

  assertRefusal(await sendImage(practitioner), 429, 'too_many_requests');
});

test('an upload whose connection is cut stops counting as in progress', async (t) => {
  const { server, practitioner, requests } = await setUpStalledUploads(t);

  requests[0].destroy();
  await waitUntil(() => server.logLines.some((line) => line.includes('"route":"/files"')));

  assert.equal((await sendImage(practitioner)).status, 200);
});

for (const [limitName, setUpLimit] of Object.entries({
  'full quota': setUpFullQuota,
  'uploads in progress': setUpStalledUploads,
})) {
  test(`one user's ${limitName} cannot block another user`, async (t) => {
    const { server } = await setUpLimit(t);

    assert.equal((await sendImage(await signIn(server))).status, 200);
  });
}
