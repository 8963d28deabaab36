import { createPendingPractitioner, PROFILE } from '../support/practitioners';
import { expect, getButton, openApp, test } from './fixtures';
import { waitForOfflineCache } from './offline-steps';
import {
  addLicence,
  chooseFile,
  createImageFile,
  fillQualification,
  fillRequiredFields,
  getField,
  LICENCE_FILE,
  openDraftProfile,
} from './profile-steps';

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
  await getField(page, 'Degree').fill('MBBS');
  await getButton(page, 'Add a qualification').click();
  await fillQualification(page, 2, 'MD', '20');
  await getButton(page, 'Remove qualification 1').click();
  await getButton(page.getByRole('dialog'), 'Remove').click();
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

  await getButton(dialog, 'Send for review').click();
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

test('a save never overwrites what another device saved', async ({ page, practice }) => {
  const { practitioner } = practice;
  await openApp(page, practice, '/profile');
  await getField(page, 'Bio').fill('Psoriasis.');
  await page.route('**/me/profile', async (route) => {
    const isFirstSave = route.request().postDataJSON()?.feeMinor === PROFILE.feeMinor;
    if (isFirstSave) await practitioner.put('/me/profile', { ...PROFILE, feeMinor: 95_000 });
    await route.continue();
  });

  await getButton(page, 'Save changes').click();
  await expect(page.getByRole('alert')).toContainText('Your profile changed');
  await expect(getField(page, 'Consultation fee')).toHaveValue('950');
  await getButton(page, 'Save changes').click();

  await expect
    .poll(() => practitioner.get('/me/profile'))
    .toMatchObject({ feeMinor: 95_000, bio: 'Psoriasis.' });
});

test('a save that fails after Back raises a banner', async ({ page, practice }) => {
  await openApp(page, practice, '/profile');
  await getField(page, 'Bio').fill('Psoriasis.');
  await page.route('**/me/profile', async (route) => {
    if (route.request().method() !== 'PUT') return route.continue();
    await getButton(page, 'Back').click();
    await expect(getField(page, 'Bio')).toHaveCount(0);
    await route.abort();
  });

  await getButton(page, 'Save changes').click();

  await expect(page.getByRole('alert')).toContainText("We can't reach Loupe");
});
