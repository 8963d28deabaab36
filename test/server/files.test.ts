import assert from 'node:assert/strict';
import { test, type TestContext } from 'node:test';
import sharp from 'sharp';

import { assertRefusal } from '../support/api-client';
import { buildBookingRequest, setUpPractice } from '../support/bookings';
import { signIn } from '../support/practitioners';
import { setUpServer } from '../support/test-server';
import {
  createImage,
  createImageForm,
  createUploadForm,
  HEIC_BYTES,
  PDF_BYTES,
} from '../support/uploads';

async function uploadBytes(testContext: TestContext, bytes: Buffer) {
  const server = await setUpServer(testContext);
  const owner = await signIn(server);
  return {
    server,
    owner,
    reply: await owner.sendRequest('POST', '/files', createUploadForm(bytes)),
  };
}

async function readStoredMetadata(testContext: TestContext, image: sharp.Sharp, size: string) {
  const { owner, reply } = await uploadBytes(testContext, await image.toBuffer());
  const { bytes } = await owner.sendRequest('GET', `${reply.body.url}?size=${size}`);
  return sharp(bytes).metadata();
}

for (const [size, expectedDimensions] of Object.entries({
  full: [3000, 4000],
  thumbnail: [360, 480],
})) {
  test(`a rotated photo is upright at size ${size}`, async (t) => {
    const image = createImage(4000, 3000).withMetadata({ orientation: 6 });

    const { width, height } = await readStoredMetadata(t, image, size);

    assert.deepEqual([width, height], expectedDimensions);
  });

  test(`a photo loses its location at size ${size}`, async (t) => {
    const image = createImage().withExif({ IFD3: { GPSLatitude: '12/1 58/1 0/1' } });

    assert.equal((await readStoredMetadata(t, image, size)).exif, undefined);
  });

  test(`a photo keeps its colour profile at size ${size}`, async (t) => {
    const image = createImage().withIccProfile('p3');
    const { icc } = await sharp(await image.toBuffer()).metadata();

    assert.ok(icc.equals((await readStoredMetadata(t, image, size)).icc));
  });
}

test('a HEIC photo is refused by name, whatever its extension', async (t) => {
  const { reply } = await uploadBytes(t, HEIC_BYTES);

  assertRefusal(reply, 422, 'invalid_input');
  assert.match(reply.body.message, /HEIC/);
});

const NON_IMAGES = {
  'a PDF': PDF_BYTES,
  'an SVG': Buffer.from('<svg/>'),
  'an empty file': Buffer.alloc(0),
};

for (const [description, bytes] of Object.entries(NON_IMAGES)) {
  test(`${description} named photo.jpg is refused`, async (t) => {
    assertRefusal((await uploadBytes(t, bytes)).reply, 422, 'invalid_input');
  });
}

test('a truncated image is refused', async (t) => {
  const bytes = await createImage(2000, 2000).toBuffer();

  assertRefusal((await uploadBytes(t, bytes.subarray(0, 2000))).reply, 422, 'invalid_input');
});

test('a file of exactly 10 MB is accepted', async (t) => {
  const bytes = Buffer.concat([await createImage().toBuffer()], 10 * 1024 * 1024);

  assert.equal((await uploadBytes(t, bytes)).reply.status, 200);
});

test('a file over 10 MB is refused', async (t) => {
  const { reply } = await uploadBytes(t, Buffer.alloc(10 * 1024 * 1024 + 1));

  assertRefusal(reply, 413, 'file_too_large');
});

test("a patient's photo becomes readable by the practitioner it is sent to", async (t) => {
  const practice = await setUpPractice(t);
  const { server, practitioner } = practice;
  const request = await buildBookingRequest(practice);
  const { url } = await server.platform.post(
    '/platform/patients/patient-1/files',
    await createImageForm(),
  );
  assertRefusal(await practitioner.sendRequest('GET', url), 404, 'not_found');

  await server.platform.post('/platform/bookings', { ...request, photoUrls: [url] });

  assert.equal(
    (await practitioner.sendRequest('GET', url)).headers.get('content-type'),
    'image/jpeg',
  );
});
