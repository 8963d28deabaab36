import { MAX_FILE_BYTES } from '@loupe/domain/files/rules';
import { readFileSync } from 'node:fs';

import { PDF_BYTES } from '../support/uploads';
import { expectAccessible } from './accessibility-steps';
import { expect, getButton, openApp, test } from './fixtures';
import { dropNextReply } from './lost-reply-steps';
import {
  addLicence,
  chooseFile,
  chooseLicence,
  createImageFile,
  getDocument,
  LICENCE_FILE,
  openDraftProfile,
} from './profile-steps';

test('a file of the wrong type or size is refused with the reason', async ({ page, server }) => {
  await openDraftProfile(page, server);
  for (const [file, expectedMessage] of [
    [{ ...LICENCE_FILE, buffer: Buffer.alloc(MAX_FILE_BYTES + 1) }, 'over 10 MB'],
    [{ name: 'notes.txt', mimeType: 'text/plain', buffer: Buffer.from('Notes') }, 'Use a PDF'],
    [
      { name: 'scan.png', mimeType: 'image/png', buffer: Buffer.from('Notes') },
      "couldn't read scan.png",
    ],
  ]) {
    await chooseLicence(page, file);
    await expect(page.getByRole('alert')).toContainText(expectedMessage);
  }
});

test('an upload shows its progress, and is retried after a failure', async ({ page, server }) => {
  await openDraftProfile(page, server);
  const heldRoutes = [];
  await page.route('**/me/documents', (route) => heldRoutes.push(route));
  await chooseLicence(page);
  await expect(
    page.getByRole('progressbar', { name: `Uploading ${LICENCE_FILE.name}` }),
  ).toBeVisible();
  await expect(getButton(page, 'Submit for review')).toBeDisabled();

  await expect.poll(() => heldRoutes.length).toBe(1);
  await heldRoutes[0].abort();
  await page.unroute('**/me/documents');
  await getButton(page, 'Retry upload').click();

  await expect(getDocument(page, LICENCE_FILE.name)).toBeVisible();
});

test('leaving during an upload asks first, then aborts it', async ({ page, practice }) => {
  await openApp(page, practice, '/profile');
  await page.route('**/files', () => undefined);
  const uploadRequest = page.waitForRequest('**/files');
  await chooseFile(page, 'Add a photo', await createImageFile());
  const request = await uploadRequest;

  await getButton(page, 'Back').click();
  await expect(page.getByRole('dialog', { name: 'Stop the upload?' })).toBeVisible();
  await expectAccessible(page);
  await getButton(page, 'Stop and leave').click();

  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
  await expect.poll(() => request.failure()?.errorText).toBe('net::ERR_ABORTED');
  expect(await page.getByRole('alert').count()).toBe(0);
});

test('an image opens in the viewer, and a PDF is downloaded', async ({ page, practice }) => {
  await openApp(page, practice, '/profile');
  const download = page.waitForEvent('download');
  await getDocument(page, 'licence.pdf').click();
  expect(readFileSync(await (await download).path())).toEqual(PDF_BYTES);

  await chooseLicence(page, await createImageFile());
  await getDocument(page, 'scan.jpeg').click();
  await expect(page.getByRole('dialog').getByRole('img', { name: 'Photo 1' })).toHaveJSProperty(
    'naturalWidth',
    64,
  );
});

test('a document leaves the list when the reply to its removal is lost', async ({
  page,
  server,
}) => {
  await openDraftProfile(page, server);
  await addLicence(page);
  await dropNextReply(page, 'DELETE', '**/me/documents/*');

  await getButton(page, `Remove ${LICENCE_FILE.name}`).click();
  await getButton(page, 'Remove').click();

  await expect(page.getByText(LICENCE_FILE.name)).toHaveCount(0);
});
