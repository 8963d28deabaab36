import { DAY_MS } from '@loupe/domain/time/durations';
import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';

import { setUpPractice } from '../support/bookings';
import { PROFILE, signIn } from '../support/practitioners';
import { TICKET } from '../support/tickets';
import { uploadImage } from '../support/uploads';
import { waitUntil } from '../support/wait';

/** Counts the image and its thumbnail. */
function countStoredFiles(server, url: string) {
  const names = readdirSync(server.config.filesDirectory);
  return names.filter((name) => name.startsWith(path.basename(url))).length;
}

test("another practitioner's file cannot be the photo or the signature", async (t) => {
  const { server, practitioner } = await setUpPractice(t);
  const url = await uploadImage(await signIn(server));
  for (const field of ['photoUrl', 'signatureUrl']) {
    const reply = await practitioner.sendRequest('PUT', '/me/profile', {
      ...PROFILE,
      [field]: url,
    });
    assert.deepEqual([reply.status, Object.keys(reply.body.fields)], [422, [field]]);
  }
});

test('the platform reads the photo only until it is removed', async (t) => {
  const { server, practitioner } = await setUpPractice(t);
  const url = await uploadImage(practitioner);
  await practitioner.put('/me/profile', { ...PROFILE, photoUrl: url });
  await practitioner.put('/me/profile', PROFILE);
  assert.equal((await server.platform.sendRequest('GET', url)).status, 200);
  await practitioner.put('/me/profile', { ...PROFILE, photoUrl: null });
  assert.equal((await server.platform.sendRequest('GET', url)).status, 404);
});

test('the platform cannot read the signature', async (t) => {
  const { server, practitioner } = await setUpPractice(t);
  const url = await uploadImage(practitioner);
  await practitioner.put('/me/profile', { ...PROFILE, signatureUrl: url });
  assert.equal((await server.platform.sendRequest('GET', url)).status, 404);
});

for (const field of ['photoUrl', 'signatureUrl']) {
  test(`a replaced ${field} is deleted from the disk`, async (t) => {
    const { server, practitioner } = await setUpPractice(t);
    const url = await uploadImage(practitioner);
    await practitioner.put('/me/profile', { ...PROFILE, [field]: url });
    await practitioner.put('/me/profile', { ...PROFILE, [field]: url });
    assert.equal(countStoredFiles(server, url), 2);

    await practitioner.put('/me/profile', { ...PROFILE, [field]: await uploadImage(practitioner) });

    await waitUntil(() => countStoredFiles(server, url) === 0);
  });
}

test('a removed photo that a ticket refers to is kept, but is no longer public', async (t) => {
  const { server, practitioner } = await setUpPractice(t);
  const url = await uploadImage(practitioner);
  await practitioner.put('/me/profile', { ...PROFILE, photoUrl: url });
  await practitioner.post('/tickets', { ...TICKET, attachmentUrl: url });

  await practitioner.put('/me/profile', { ...PROFILE, photoUrl: null });

  assert.equal((await server.office.sendRequest('GET', url)).status, 200);
  assert.equal((await server.platform.sendRequest('GET', url)).status, 404);
});

test('only an upload that nothing refers to is deleted after 30 days', async (t) => {
  const { server, practitioner } = await setUpPractice(t);
  const [photoUrl, unusedUrl] = [await uploadImage(practitioner), await uploadImage(practitioner)];
  await practitioner.put('/me/profile', { ...PROFILE, photoUrl });
  server.advanceTime(29 * DAY_MS);
  assert.equal((await practitioner.sendRequest('GET', unusedUrl)).status, 200);

  server.advanceTime(DAY_MS);

  assert.equal((await practitioner.sendRequest('GET', unusedUrl)).status, 404);
  assert.equal((await practitioner.sendRequest('GET', photoUrl)).status, 200);
});
