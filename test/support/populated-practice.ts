import {
  createAcceptedBooking,
  createPatientClient,
  createRequestedBooking,
  listOpenSlots,
} from './bookings';
import { sendPatientMessages } from './chat';
import {
  createApprovedPractitioner,
  createPendingPractitioner,
  generatePhone,
  getLatestCode,
} from './practitioners';
import { CONTENT, saveDraft, sharePrescription } from './prescriptions';
import type { TestServer } from './test-server';
import { createTicket } from './tickets';
import { createImageForm } from './uploads';
import { addBankAccount, createWithdrawal, fundWallet } from './wallet';

export type PopulatedPractice = Awaited<ReturnType<typeof populatePractice>>;

/** Each private text of the populated practice contains one of these. */
export const PRIVATE_TEXT = /Meera|itchy|Clobetasol|Hand eczema|Payout is late|001234567890/i;

async function createPayoutBatch(server: TestServer) {
  const practitioner = await createApprovedPractitioner(server);
  await createWithdrawal(await fundWallet({ server, practitioner }));
  return server.office.post('/office/payout-batches');
}

/** One practitioner and one patient with a record of every kind, at the start of a visit. */
export async function populatePractice(server: TestServer) {
  const payoutBatch = await createPayoutBatch(server);
  const practitioner = await createApprovedPractitioner(server);
  const practice = await fundWallet({ server, practitioner });
  const patient = createPatientClient(server);
  const photo = await patient.post('/files', await createImageForm());
  const acceptedBooking = await createAcceptedBooking(practice, { photoUrls: [photo.url] });
  server.setTime(acceptedBooking.slot.start);
  sendPatientMessages(server, acceptedBooking, 'Still itchy');
  const prescription = await sharePrescription(practice);
  const applicant = await createPendingPractitioner(server);
  const phone = generatePhone();
  await server.anonymous.post('/auth/otp/request', { phone });

  return {
    ...practice,
    patient,
    photo,
    acceptedBooking,
    requestedBooking: await createRequestedBooking(practice),
    openSlot: (await listOpenSlots(practice, 1))[0],
    prescription,
    payoutBatch,
    draft: await saveDraft(practice, { replacesId: prescription.id, correctionReason: 'New dose' }),
    template: await practitioner.post('/me/prescription-templates', { ...CONTENT, name: 'Hands' }),
    document: (await practitioner.get('/me/profile')).documents[0],
    spareAccount: await addBankAccount(practice, { accountNumber: '998877665544' }),
    withdrawal: await createWithdrawal(practice),
    ticket: await createTicket(practice),
    notification: (await practitioner.get('/notifications')).items[0],
    applicant: await applicant.get('/me/profile'),
    signInCode: { phone, code: getLatestCode(server, phone) },
  };
}

/** Runs `operation` and then undoes its writes to the database. */
export async function runAndRollBack({ server }: PopulatedPractice, operation: () => Promise<any>) {
  const { db } = server.getContext();
  db.runStatement('SAVEPOINT test');
  try {
    return await operation();
  } finally {
    db.runStatement('ROLLBACK TO test');
    db.runStatement('RELEASE test');
  }
}
