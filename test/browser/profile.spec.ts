import { MAX_FILE_BYTES } from '@loupe/domain/files/rules';
import { readFileSync } from 'node:fs';

import { createPendingPractitioner, PROFILE, signIn } from '../support/practitioners';
import { createImage, PDF_BYTES } from '../support/uploads';
import { expect, getButton, openApp, test } from './fixtures';
import { waitForOfflineCache } from './offline-steps';
import {
  addLicence,
  chooseFile,
  chooseLicence,
  fillQualification,
  fillRequiredFields,
  getField,
  LICENCE_FILE,
} from './profile-steps';

async function openDraftProfile(page, server) {
  const practitioner = await signIn(server);
  await practitioner.post('/me/terms');
  await openApp(page, { server, practitioner }, '/profile');
  return { server, practitioner };
}

async function createImageFile() {
  return { name: 'scan.jpeg', mimeType: 'image/jpeg', buffer: await createImage().toBuffer() };
}

test('every field of the form reaches the server', async ({ page, server }) => {
  const { practitioner } = await openDraftProfile(page, server);
  await fillRequiredFields(page);
  await chooseFile(page, 'Add a photo', await createImageFile());
  await getField(page, 'Bio').fill('Hair loss.');
  await getButton(page, 'Add a qualification').click();
  await fillQualification(page, 2, 'MD', '२०१८');
  await addLicence(page);
  await page.getByRole('radio', { name: '30 min' }).click();
  await getButton(page, /^Time zone/).click();
  await page.getByLabel('Search by city or zone').fill('new york');
  await getButton(page, /^New York/).click();
  await getField(page, 'Clinic address').fill('2 Fort Road');
  await chooseFile(page, 'Add a signature', await createImageFile());

  await getButton(page, 'Submit for review').click();

  await expect(page.getByRole('heading', { name: 'Steps to go live' })).toBeVisible();
  expect(await practitioner.get('/me/profile')).toMatchObject({
    status: 'pending',
    name: 'Dr Leela Menon',
    photoUrl: expect.stringMatching(/^\/files\//),
    specialization: 'Trichology',
    languages: ['English', 'Malayalam'],
    bio: 'Hair loss.',
    registrationNo: 'TCMC-7731',
    experienceYears: 9,
    qualifications: [
      { degree: 'MBBS', year: 2014 },
      { degree: 'MD', year: 2018 },
    ],
    documents: [{ kind: 'license', fileName: LICENCE_FILE.name }],
    feeMinor: 120_000,
    slotMinutes: 30,
    timeZone: 'America/New_York',
    clinicAddress: '2 Fort Road',
    signatureUrl: expect.stringMatching(/^\/files\//),
  });
});

test('an incomplete profile says what it lacks and keeps what was typed', async ({
  page,
  server,
}) => {
  await openDraftProfile(page, server);
  await getButton(page, 'Submit for review').click();
  await expect(page.getByText('Enter your name.')).toBeVisible();
  await expect(getField(page, 'Full name')).toBeFocused();

  await fillRequiredFields(page);
  await getButton(page, 'Submit for review').click();
  await expect(page.getByRole('alert')).toHaveText([/Add your medical licence first/]);

  await addLicence(page);
  await expect(page.getByRole('alert')).toHaveCount(0);
  await expect(getField(page, 'Degree')).toHaveValue('MBBS');
});

test('half-finished work survives a restart', async ({ page, server }) => {
  const practice = await openDraftProfile(page, server);
  await getButton(page, 'Add a qualification').click();
  await fillQualification(page, 2, 'MD', '20');
  await getButton(page, 'Remove qualification 1').click();
  await getField(page, 'Full name').fill('Dr Lee');
  await waitForOfflineCache(page, practice, 'Dr Lee', 'profile-edits');

  await page.reload();

  await expect(getField(page, 'Full name')).toHaveValue('Dr Lee');
  await expect(getField(page, 'Year')).toHaveValue('20');
});

test('unsaved edits lie on top of a newer profile until they are discarded', async ({
  page,
  practice,
}) => {
  await openApp(page, practice, '/profile');
  await getField(page, 'Bio').fill('Psoriasis.');
  await waitForOfflineCache(page, practice, 'Psoriasis', 'profile-edits');
  await waitForOfflineCache(page, practice, PROFILE.registrationNo);
  await practice.practitioner.put('/me/profile', { ...PROFILE, feeMinor: 95_000 });

  await page.reload();
  await expect(getField(page, 'Consultation fee')).toHaveValue('950');
  await expect(getField(page, 'Bio')).toHaveValue('Psoriasis.');

  await getButton(page, 'Discard').click();
  await getButton(page, 'Discard changes').click();
  await expect(getField(page, 'Bio')).toHaveValue(PROFILE.bio);
  await expect(getButton(page, 'Save changes')).toBeDisabled();
});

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

  await expect(getButton(page, `View ${LICENCE_FILE.name}`)).toBeVisible();
});

test('an image opens in the viewer, and a PDF is downloaded', async ({ page, practice }) => {
  await openApp(page, practice, '/profile');
  const download = page.waitForEvent('download');
  await getButton(page, 'View licence.pdf').click();
  expect(readFileSync(await (await download).path())).toEqual(PDF_BYTES);

  await chooseLicence(page, await createImageFile());
  await getButton(page, 'View scan.jpeg').click();
  await expect(page.getByRole('dialog').getByRole('img', { name: 'Photo 1' })).toHaveJSProperty(
    'naturalWidth',
    64,
  );
});

test('each edit that starts a new review warns first', async ({ page, practice }) => {
  const dialog = page.getByRole('dialog');
  const getStatus = async () => (await practice.practitioner.get('/me/profile')).status;
  await openApp(page, practice, '/profile');
  await getButton(page, 'Add degree certificate').click();
  await expect(dialog).toContainText('will go back to review');
  await getButton(dialog, 'Close').click();
  await getButton(page, 'Remove licence.pdf').click();
  await expect(dialog).toContainText('will go back to review');
  await getButton(dialog, 'Cancel').click();

  await getField(page, 'Registration number').fill('KMC-1');
  await getButton(page, 'Save changes').click();
  await expect(dialog).toContainText('will go back to review');
  expect(await getStatus()).toBe('approved');

  await getButton(dialog, 'Save and send for review').click();
  await expect.poll(getStatus).toBe('pending');
});

test('a rejected profile shows the reason, and is resubmitted with a new licence', async ({
  page,
  server,
}) => {
  const practitioner = await createPendingPractitioner(server);
  await server.office.post(`/office/practitioners/${practitioner.id}/reject`, {
    reason: 'The licence is blurred.',
  });
  await openApp(page, { server, practitioner }, '/profile');
  await expect(page.getByRole('alert')).toContainText('The licence is blurred.');

  await getButton(page, 'Remove licence.pdf').click();
  await getButton(page, 'Remove').click();
  await addLicence(page);
  await getButton(page, 'Submit for review').click();

  await expect(page.getByRole('heading', { name: 'Steps to go live' })).toBeVisible();
  expect(await practitioner.get('/me/profile')).toMatchObject({
    status: 'pending',
    documents: [{ fileName: LICENCE_FILE.name }],
  });
});

test('text that is typed during a slow save is kept', async ({ page, practice }) => {
  await openApp(page, practice, '/profile');
  await getField(page, 'Bio').fill('Psoriasis.');
  await page.route('**/me/profile', async (route) => {
    if (route.request().method() === 'PUT') await getField(page, 'Clinic address').fill('Pune');
    await route.continue();
  });

  await getButton(page, 'Save changes').click();
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
  await openApp(page, practice, '/profile');

  await expect(getField(page, 'Clinic address')).toHaveValue('Pune');
});
