// A value that a write accepts can still break a later read, which bad-input.test.ts cannot see.
import { getRouteName } from '@loupe/domain/api/route';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { PATIENT } from '../support/bookings';
import { populatePractice, runAndRollBack } from '../support/populated-practice';
import { PROFILE } from '../support/practitioners';
import { CONTENT, sendDraft, sendShare } from '../support/prescriptions';
import { buildExample, getOwner, ROUTES, sendExample } from '../support/route-examples';
import { setUpServer } from '../support/test-server';
import { BAD_TEXTS } from './bad-values';

const ACCEPTED_TEXTS = BAD_TEXTS.filter((text) => text.trim() && text.length <= 40);

/** A copy of `record` in which every string, at any depth, is `text`. */
function replaceStrings(record: object, text: string) {
  return JSON.parse(JSON.stringify(record), (_, value) =>
    typeof value === 'string' ? text : value,
  );
}

/** Stores `text` throughout the profile, the patient and a shared prescription, which it returns. */
async function storeText(practice, text: string) {
  const { server, practitioner, draft } = practice;
  const { specialization, timeZone, registrationNo } = PROFILE;
  const profile = { ...replaceStrings(PROFILE, text), specialization, timeZone, registrationNo };
  await practitioner.put('/me/profile', { ...profile, clinicAddress: text });
  await server.platform.put('/platform/patients/patient-1', replaceStrings(PATIENT, text));
  const { replacesId, revision } = draft;
  const content = { ...replaceStrings(CONTENT, text), correctionReason: text };
  const saved = await sendDraft(practice, { ...content, replacesId, revision });
  return (await sendShare(practice, saved.body)).body;
}

test('every read succeeds on records that hold unusual text', async (t) => {
  const practice = await populatePractice(await setUpServer(t));

  for (const text of ACCEPTED_TEXTS) {
    await runAndRollBack(practice, async () => {
      const prescription = await storeText(practice, text);
      for (const route of ROUTES.filter(({ method }) => method === 'get')) {
        const example = buildExample(route, { ...practice, prescription });
        const { status } = await sendExample(getOwner(practice, route.roles[0]), route, example);
        assert.equal(status, 200, `${getRouteName(route)} with ${JSON.stringify(text)}`);
      }
    });
  }
});
