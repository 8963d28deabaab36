import { saveSchedule } from '@loupe/server/availability/schedule';
import type { Context } from '@loupe/server/context';
import { addDocument } from '@loupe/server/profile/documents';
import { acceptTerms, saveProfile, submitProfile } from '@loupe/server/profile/editing';
import { findOrCreatePractitioner } from '@loupe/server/profile/practitioners';
import {
  approvePractitioner,
  rejectPractitioner,
  suspendPractitioner,
} from '@loupe/server/profile/review';

import type { TestLogin } from '../../credentials';
import { drawLicence } from './drawings';

// The machine's zone, so that the times in the app match the developer's own clock.
export const DEMO_TIME_ZONE = new Intl.DateTimeFormat().resolvedOptions().timeZone;

const WEEKLY_RULES = [1, 2, 3, 4, 5, 6].flatMap((weekday) => [
  { weekday, startMin: 10 * 60, endMin: 12 * 60 },
  { weekday, startMin: 18 * 60, endMin: 21 * 60 },
]);

/** Takes a new account as far as `login.status`, and returns its id. */
export async function createDemoPractitioner(context: Context, login: TestLogin): Promise<string> {
  const { name, phone, status } = login;
  const { id } = findOrCreatePractitioner(context, phone);
  acceptTerms(context, id);
  saveProfile(context, id, {
    name,
    specialization: 'Dermatology',
    qualifications: [
      { degree: 'MBBS', institution: 'Lakeside Medical College', year: 2009 },
      { degree: 'MD Dermatology', institution: 'Southern Institute of Medicine', year: 2013 },
    ],
    registrationNo: `DEMO-482${phone.slice(-2)}`,
    experienceYears: 12,
    languages: ['English', 'Hindi'],
    feeMinor: 80_000,
    slotMinutes: 20,
    bio: 'I treat acne, eczema, psoriasis and pigmentation in adults and teenagers.',
    timeZone: DEMO_TIME_ZONE,
    clinicAddress: '14 Sample Road, Bengaluru 560001',
  });
  const licence = { fileName: 'Medical licence.jpg', bytes: await drawLicence(name) };
  await addDocument(context, id, 'license', licence);
  const { revision } = submitProfile(context, id);

  if (status === 'rejected') {
    rejectPractitioner(context, id, 'The licence is too blurred to read. Upload a clearer copy.');
  }
  if (status === 'approved' || status === 'suspended') {
    approvePractitioner(context, id, revision);
    saveSchedule(context, id, { rules: WEEKLY_RULES, overrides: [] });
  }
  if (status === 'suspended') {
    suspendPractitioner(context, id, 'Your registration has lapsed. Send us the renewed licence.');
  }
  return id;
}
