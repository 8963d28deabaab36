import { MAX_FILE_BYTES } from '@loupe/domain/files/rules';
import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import { test } from 'node:test';

import { assertRefusal } from '../support/api-client';
import { setUpPractice } from '../support/bookings';
import { signIn, uploadLicence } from '../support/practitioners';
import { createImage, createUploadForm, PDF_BYTES } from '../support/uploads';

const HEIC_BYTES = Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic', 'latin1');

function sendDocument(practitioner, bytes, fileName, kind = 'degree') {
  return practitioner.sendRequest(
    'POST',
    '/me/documents',
    createUploadForm(bytes, fileName, { kind }),
  );
}

test('a document keeps its kind and its UTF-8 file name', async (t) => {
  const { practitioner } = await setUpPractice(t);
  const { body } = await sendDocument(practitioner, PDF_BYTES, 'उपाधि 2013.pdf');
  assert.deepEqual([body.kind, body.fileName], ['degree', 'उपाधि 2013.pdf']);
  assert.deepEqual((await practitioner.get('/me/profile')).documents.at(-1), body);
});

test('only the owner and the back office read a document', async (t) => {
  const { server, practitioner } = await setUpPractice(t);
  const { fileUrl } = await uploadLicence(practitioner);
  const clients = [
    practitioner,
    server.office,
    server.platform,
    await signIn(server),
    server.anonymous,
  ];
  const replies = await Promise.all(clients.map((client) => client.sendRequest('GET', fileUrl)));
  assert.deepEqual(
    replies.map(({ status }) => status),
    [200, 200, 404, 404, 401],
  );
  assert.deepEqual(replies[1].bytes, PDF_BYTES);
});

test('the type is judged from the bytes and not from the name', async (t) => {
  const { practitioner } = await setUpPractice(t);
  const image = await sendDocument(practitioner, await createImage().toBuffer(), 'scan.pdf');
  assert.equal(image.body.contentType, 'image/jpeg');
  assertRefusal(
    await sendDocument(practitioner, Buffer.from('Plain text'), 'scan.pdf'),
    422,
    'invalid_input',
  );
});

test('a raw HEIC licence is refused with the name of the format', async (t) => {
  const { practitioner } = await setUpPractice(t);
  const reply = await sendDocument(practitioner, HEIC_BYTES, 'IMG_0042.jpg', 'license');
  assert.equal(reply.status, 422);
  assert.match(reply.body.message, /HEIC/);
});

test('exactly 10 MB is accepted, and one byte more is refused', async (t) => {
  const { practitioner } = await setUpPractice(t);
  const sendBytes = (byteCount) =>
    sendDocument(practitioner, Buffer.concat([PDF_BYTES], byteCount), 'scan.pdf');
  assert.equal((await sendBytes(MAX_FILE_BYTES)).status, 200);
  assertRefusal(await sendBytes(MAX_FILE_BYTES + 1), 413, 'file_too_large');
});

test('a refused upload leaves an approved profile live', async (t) => {
  const { practitioner } = await setUpPractice(t);
  assert.equal((await sendDocument(practitioner, PDF_BYTES, 'scan.pdf', 'passport')).status, 422);
  assert.equal((await sendDocument(practitioner, Buffer.alloc(0), 'scan.pdf')).status, 422);
  assert.equal((await practitioner.get('/me/profile')).status, 'approved');
});

test('removing a document deletes its file', async (t) => {
  const { server, practitioner } = await setUpPractice(t);
  const [{ id, fileUrl }] = (await practitioner.get('/me/profile')).documents;
  await practitioner.delete(`/me/documents/${id}`);
  assert.equal((await server.office.sendRequest('GET', fileUrl)).status, 404);
  assert.deepEqual(readdirSync(server.config.filesDirectory), []);
});

test("another practitioner's document cannot be removed", async (t) => {
  const { server, practitioner } = await setUpPractice(t);
  const { id } = await uploadLicence(practitioner);
  const other = await signIn(server);
  assertRefusal(await other.sendRequest('DELETE', `/me/documents/${id}`), 404, 'not_found');
});

test('the 31st document is refused', async (t) => {
  const { practitioner } = await setUpPractice(t);
  await Promise.all(Array.from({ length: 29 }, () => uploadLicence(practitioner)));
  assertRefusal(await sendDocument(practitioner, PDF_BYTES, 'scan.pdf'), 409, 'too_many_documents');
});
