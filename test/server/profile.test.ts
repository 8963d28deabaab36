import { searchTimeZones } from '@loupe/domain/profile/time-zones';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { assertRefusal } from '../support/api-client';
import { setUpPractice } from '../support/bookings';
import { PROFILE, signIn, uploadLicence } from '../support/practitioners';
import { setUpServer } from '../support/test-server';
import { uploadImage } from '../support/uploads';

async function setUpDraft(testContext) {
  const server = await setUpServer(testContext);
  return { server, practitioner: await signIn(server) };
}

test('a saved profile is read back whole, and stays a draft', async (t) => {
  const { practitioner } = await setUpDraft(t);
  const input = { ...PROFILE, name: 'डॉ. अनन्या <b>', clinicAddress: '14 Lake Road\nPune' };
  await practitioner.put('/me/profile', input);
  const profile = await practitioner.get('/me/profile');
  assert.deepEqual(profile, { ...profile, ...input, status: 'draft', currency: 'INR' });
});

test('an invalid value is refused with the name of its field', async (t) => {
  const { practitioner } = await setUpDraft(t);
  const [qualification] = PROFILE.qualifications;
  for (const [field, fields] of [
    ['name', { name: '   ' }],
    ['specialization', { specialization: 'Astrology' }],
    ['qualifications', { qualifications: [] }],
    ['qualifications.0.year', { qualifications: [{ ...qualification, year: 1949 }] }],
    [
      'qualifications.1.year',
      { qualifications: [qualification, { ...qualification, year: 2028 }] },
    ],
    ['experienceYears', { experienceYears: 1.5 }],
    ['languages', { languages: [] }],
    ['feeMinor', { feeMinor: 0 }],
    ['slotMinutes', { slotMinutes: 25 }],
    ['timeZone', { timeZone: 'BST' }],
    ['timeZone', { timeZone: 'Asia/Atlantis' }],
  ]) {
    const reply = await practitioner.sendRequest('PUT', '/me/profile', { ...PROFILE, ...fields });
    assert.deepEqual([reply.status, Object.keys(reply.body.fields)], [422, [field]]);
  }
});

test("the current year is the one in the practitioner's zone", async (t) => {
  const server = await setUpServer(t);
  server.setTime('2027-12-31T19:00:00Z');
  const practitioner = await signIn(server);
  const qualifications = [{ ...PROFILE.qualifications[0], year: 2028 }];
  const profile = await practitioner.put('/me/profile', { ...PROFILE, qualifications });
  assert.deepEqual(profile.qualifications, qualifications);
});

test('a request cannot set its own status or phone number', async (t) => {
  const { practitioner } = await setUpDraft(t);
  const profile = await practitioner.put('/me/profile', {
    ...PROFILE,
    status: 'approved',
    phone: '+919000000000',
  });
  assert.deepEqual([profile.status, profile.phone], ['draft', practitioner.phone]);
});

test('an omitted optional field keeps its value, and null clears it', async (t) => {
  const { practitioner } = await setUpDraft(t);
  const url = await uploadImage(practitioner);
  await practitioner.put('/me/profile', { ...PROFILE, photoUrl: url, clinicAddress: 'Pune' });
  const profile = await practitioner.put('/me/profile', { ...PROFILE, clinicAddress: null });
  assert.deepEqual([profile.photoUrl, profile.clinicAddress], [url, null]);
});

test('a save that builds on an old revision is refused', async (t) => {
  const { practitioner } = await setUpPractice(t);
  const { revision: baseRevision } = await practitioner.get('/me/profile');
  await practitioner.put('/me/profile', { ...PROFILE, feeMinor: 95_000, baseRevision });
  const reply = await practitioner.sendRequest('PUT', '/me/profile', { ...PROFILE, baseRevision });
  assertRefusal(reply, 409, 'stale_revision');
});

test('submitting needs the terms, a full profile and a licence', async (t) => {
  const { practitioner } = await setUpDraft(t);
  const submitProfile = () => practitioner.sendRequest('POST', '/me/profile/submit');
  assertRefusal(await submitProfile(), 409, 'terms_not_accepted');
  await practitioner.post('/me/terms');
  assertRefusal(await submitProfile(), 409, 'profile_incomplete');
  await practitioner.put('/me/profile', PROFILE);
  assertRefusal(await submitProfile(), 409, 'license_missing');
  await uploadLicence(practitioner);
  assert.equal((await submitProfile()).body.status, 'pending');
});

test('submitting an approved profile changes nothing', async (t) => {
  const { practitioner } = await setUpPractice(t);
  assert.equal((await practitioner.post('/me/profile/submit')).status, 'approved');
});

test('a time zone is found by its city, its name or its IANA name', async (t) => {
  const { practitioner } = await setUpDraft(t);
  const { timeZones } = await practitioner.get('/time-zones');
  for (const [query, expectedId] of [
    [' KOLKATA ', /Calcutta|Kolkata/],
    ['india', /Calcutta|Kolkata|Colombo/],
    ['nepal', /Kath?mandu/],
    ['São Paulo', /Sao_Paulo/],
    ['America/New_York', /New_York/],
  ]) {
    assert.match(searchTimeZones(timeZones, query)[0].id, expectedId);
  }
});
