import { MINUTE_MS } from '@loupe/domain/time/durations';

import { createApiClient } from './api-client';
import type { TestServer } from './test-server';
import { createUploadForm, PDF_BYTES } from './uploads';

export const PROFILE = {
  name: 'Dr Nandini Rao',
  specialization: 'Dermatology',
  qualifications: [{ degree: 'MD Dermatology', institution: 'Lakeside College', year: 2013 }],
  registrationNo: 'KMC-48213',
  experienceYears: 12,
  languages: ['English'],
  feeMinor: 80_000,
  slotMinutes: 20,
  bio: 'Eczema and acne.',
  timeZone: 'Asia/Kolkata',
};

/** 10:00 to 22:00 every day. */
export const DAILY_RULES = [0, 1, 2, 3, 4, 5, 6].map((weekday) => ({
  weekday,
  startMin: 600,
  endMin: 1320,
}));

export type TestPractitioner = Awaited<ReturnType<typeof signIn>>;

let phoneCount = 0;

export function generatePhone() {
  phoneCount += 1;
  return `+9198765${String(10_000 + phoneCount)}`;
}

export function getLatestCode(server: Pick<TestServer, 'smsGateway'>, phone: string): string {
  const codeMessages = server.smsGateway.messages.filter(({ text }) => /^\d{6} /.test(text));
  return codeMessages.findLast(({ to }) => to === phone).text.slice(0, 6);
}

/** Signs in over HTTP. The client refreshes its access token after the clock has moved on. */
export async function signIn(server: TestServer, phone = generatePhone()) {
  await server.anonymous.post('/auth/otp/request', { phone });
  const code = getLatestCode(server, phone);
  const reply = await server.anonymous.post('/auth/otp/verify', { phone, code });
  const { refreshToken } = reply;
  let { accessToken } = reply;
  let issuedAt = server.getNow();

  async function getToken() {
    if (server.getNow() - issuedAt > 10 * MINUTE_MS) {
      ({ accessToken } = await server.anonymous.post('/auth/refresh', { refreshToken }));
      issuedAt = server.getNow();
    }
    return accessToken;
  }

  return {
    ...createApiClient(server.url, getToken),
    id: reply.practitioner.id,
    phone,
    refreshToken,
  };
}

export function uploadLicence(practitioner: TestPractitioner, fileName = 'licence.pdf') {
  return practitioner.post(
    '/me/documents',
    createUploadForm(PDF_BYTES, fileName, { kind: 'license' }),
  );
}

export async function createPendingPractitioner(server: TestServer, profile = {}) {
  const practitioner = await signIn(server);
  await practitioner.post('/me/terms');
  await practitioner.put('/me/profile', { ...PROFILE, ...profile });
  await uploadLicence(practitioner);
  await practitioner.post('/me/profile/submit');
  return practitioner;
}

export async function approvePractitioner(server: TestServer, practitioner: TestPractitioner) {
  const { revision } = await practitioner.get('/me/profile');
  return server.office.post(`/office/practitioners/${practitioner.id}/approve`, { revision });
}

export function suspendPractitioner(server: TestServer, { id }: TestPractitioner) {
  return server.office.post(`/office/practitioners/${id}/suspend`, { reason: 'Licence lapsed' });
}

export async function createApprovedPractitioner(
  server: TestServer,
  profile = {},
  rules = DAILY_RULES,
) {
  const practitioner = await createPendingPractitioner(server, profile);
  await approvePractitioner(server, practitioner);
  await practitioner.put('/me/availability', { rules, overrides: [] });
  return practitioner;
}
