// A request that succeeds for every route, which the access and bad-input tests then vary.
import { buildPath, getRouteName, type Route } from '@loupe/domain/api/route';
import { endpoints } from '@loupe/server/endpoints';

import type { ApiClient } from './api-client';
import { PATIENT } from './bookings';
import type { PopulatedPractice } from './populated-practice';
import { DAILY_RULES, PROFILE } from './practitioners';
import { CONTENT, LINE } from './prescriptions';
import { TICKET } from './tickets';
import { createImage, createUploadForm } from './uploads';
import { BANK_ACCOUNT, BANK_REFERENCE } from './wallet';

type Example = { params?: object; query?: object; body?: object };

export const ROUTES = endpoints.map(({ route }) => route);

const REASON = { reason: 'Unwell' };
const PERIOD = { from: '2027-01-01', to: '2027-01-31' };
const OVERRIDE = { date: '2027-01-25', kind: 'add', startMin: 60, endMin: 120 };

/** The record that a path's `:id` names, by the segment before it. */
function getRecord(path: string, practice: PopulatedPractice) {
  if (/accept|decline/.test(path)) return practice.requestedBooking;
  if (/refund|prescription$/.test(path)) return practice.booking;
  if (/approve|reject/.test(path)) return practice.applicant;
  if (/paid$/.test(path)) return practice.payoutBatch.items[0];
  const records = {
    'bank-accounts': practice.spareAccount,
    bookings: practice.acceptedBooking,
    documents: practice.document,
    files: { id: practice.photo.url.split('/').at(-1) },
    notifications: practice.notification,
    patients: practice.booking.patient,
    'payout-batches': practice.payoutBatch,
    practitioners: practice.practitioner,
    'prescription-templates': practice.template,
    prescriptions: /share|discard/.test(path) ? practice.draft : practice.prescription,
    tickets: practice.ticket,
    withdrawals: practice.withdrawal,
  };
  return records[path.match(/([\w-]+)\/:id/)?.[1]];
}

function listBodies(practice: PopulatedPractice) {
  const { practitioner, draft, acceptedBooking, requestedBooking } = practice;
  const { refreshToken } = practitioner;
  const { patientId, feeMinor, photoUrls } = acceptedBooking;
  return {
    'POST /auth/otp/request': { phone: '+919812345678' },
    'POST /auth/otp/verify': { ...practice.signInCode, timeZone: 'Asia/Kolkata' },
    'POST /auth/refresh': { refreshToken },
    'POST /auth/sign-out': { refreshToken },
    'PUT /me/profile': { ...PROFILE, photoUrl: null, signatureUrl: null, clinicAddress: 'Mysuru' },
    'POST /me/documents': { kind: 'degree' },
    'PUT /me/availability': { rules: DAILY_RULES.slice(0, 1), overrides: [OVERRIDE] },
    'PUT /me/notification-settings': { requestSms: false },
    'POST /me/cancel-rest-of-day': {
      ...REASON,
      bookingIds: [acceptedBooking.id, requestedBooking.id],
    },
    'POST /me/prescription-templates': { name: 'Feet', medicines: [{ ...LINE, name: 'Urea' }] },
    'POST /me/prescription-templates/:id/rename': { name: 'Palms' },
    'PUT /bookings/:id/notes': { text: 'Patch test next', baseText: '' },
    'POST /bookings/:id/messages/read': { sequence: 1 },
    'POST /bookings/:id/prescription': {
      ...CONTENT,
      followUpDate: '2027-02-01',
      replacesId: draft.replacesId,
      revision: draft.revision,
    },
    'POST /prescriptions/:id/share': { revision: draft.revision },
    'POST /prescriptions/:id/discard': { revision: draft.revision },
    'POST /notifications/read': { targetRoute: '/wallet' },
    'POST /bank-accounts': { ...BANK_ACCOUNT, accountNumber: '556677889900' },
    'POST /withdrawals': { amountMinor: 50_000, bankAccountId: practice.account.id },
    'POST /tickets': { ...TICKET, subject: 'Camera', attachmentUrl: null },
    'POST /tickets/:id/reply': { text: 'Any news?' },
    'POST /office/tickets/:id/reply': { text: 'Sent today.' },
    'POST /office/practitioners/:id/approve': { revision: practice.applicant.revision },
    'POST /office/withdrawals/:id/paid': { reference: BANK_REFERENCE },
    'PUT /platform/patients/:id': { ...PATIENT, allergies: 'Sulfa' },
    'POST /platform/bookings': {
      slotId: practice.openSlot.id,
      concern: 'Rash',
      patientId,
      feeMinor,
      photoUrls,
    },
  };
}

const QUERIES = {
  'GET /bookings': { status: 'accepted', q: 'palms', date: '2027-01-15' },
  'GET /wallet/transactions': { month: '2027-01' },
  'GET /wallet/months': { lastMonth: '2027-01' },
  'GET /wallet/summary': PERIOD,
  'GET /wallet/statement.csv': PERIOD,
  'GET /wallet/statement.html': PERIOD,
};

export function buildExample(route: Route, practice: PopulatedPractice): Example {
  const name = getRouteName(route);
  const token = practice.prescription.verifyUrl.split('/').at(-1);
  return {
    params: { id: getRecord(route.path, practice)?.id, token },
    query: QUERIES[name],
    body: route.body && (listBodies(practice)[name] ?? REASON),
  };
}

/** `call` is the practitioner's own connection to the accepted booking's call. */
export function buildEventExample(event: string, practice: PopulatedPractice, call) {
  const examples = {
    ping: {},
    'call.join': { token: call.token },
    'call.signal': { description: { type: 'offer', sdp: 'v=0' } },
    'call.leave': {},
    'message.send': { channelId: practice.acceptedBooking.id, clientId: 'first', text: 'Hello' },
  };
  return examples[event];
}

/** Makes the one change without which the example of `route` would be refused. */
export async function prepareExample(route: Route, { server, withdrawal }: PopulatedPractice) {
  if (getRouteName(route) === 'POST /withdrawals') {
    await server.office.post(`/office/withdrawals/${withdrawal.id}/fail`, REASON);
  }
}

/** The caller with `role` to whom the examples' records belong. */
export function getOwner({ server, practitioner, patient }: PopulatedPractice, role = 'anonymous') {
  return { ...server, practitioner, patient }[role];
}

export function buildUrl(route: Route, { params, query }: Example) {
  return `${buildPath(route, params)}?${new URLSearchParams(query)}`;
}

export async function sendExample(client: ApiClient, route: Route, example: Example) {
  const body = route.isUpload
    ? createUploadForm(await createImage().toBuffer(), 'photo.jpg', example.body)
    : example.body;
  return client.sendRequest(route.method.toUpperCase(), buildUrl(route, example), body);
}
