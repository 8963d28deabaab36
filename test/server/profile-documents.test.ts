import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import { test } from 'node:test';

import { assertRefusal } from '../support/api-client';
import { setUpPractice } from '../support/bookings';
import { PROFILE, signIn, uploadLicence } from '../support/practitioners';
import { createImage, createUploadForm, HEIC_BYTES, PDF_BYTES } from '../support/uploads';
import { waitUntil } from '../support/wait';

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
  await waitUntil(() => readdirSync(server.config.filesDirectory).length === 0);
});

test('removing a document keeps its file while another record refers to it', async (t) => {
  const { practitioner } = await setUpPractice(t);
  const { body } = await sendDocument(practitioner, await createImage().toBuffer(), 'card.jpg');
  await practitioner.put('/me/profile', { ...PROFILE, signatureUrl: body.fileUrl });

  await practitioner.delete(`/me/documents/${body.id}`);

  assert.equal((await practitioner.sendRequest('GET', body.fileUrl)).status, 200);
});

test('a PDF document cannot be attached as an image', async (t) => {
  const { practitioner } = await setUpPractice(t);
  const { fileUrl: signatureUrl } = await uploadLicence(practitioner);

  const reply = await practitioner.sendRequest('PUT', '/me/profile', { ...PROFILE, signatureUrl });

  assert.deepEqual(reply.body.fields, { signatureUrl: 'Use an image.' });
});

test('of documents that arrive together, only those up to the 30th are kept', async (t) => {
  const { practitioner } = await setUpPractice(t);

  const replies = await Promise.all(
    Array.from({ length: 30 }, () => sendDocument(practitioner, PDF_BYTES, 'scan.pdf')),
  );

  assert.deepEqual(
    replies.flatMap(({ body }) => body.code ?? []),
    ['too_many_documents'],
  );
});

test('a refused 31st document leaves no file', async (t) => {
  const { server, practitioner } = await setUpPractice(t);
  await Promise.all(
    Array.from({ length: 29 }, () => sendDocument(practitioner, PDF_BYTES, 'scan.pdf')),
  );
  const countFiles = () => readdirSync(server.config.filesDirectory).length;
  const fileCount = countFiles();

  const { body } = await sendDocument(practitioner, PDF_BYTES, 'scan.pdf');

  assert.equal(body.code, 'too_many_documents');
  await waitUntil(() => countFiles() === fileCount);
});
