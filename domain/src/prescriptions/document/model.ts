// The words of a prescription. The preview, the printed page and the pharmacist's page all read
// this one model, so they cannot disagree.
import { isolateDirection } from '../../text/direction';
import { formatDate } from '../../time/format';
import { formatProduct, listDirections } from '../medicine-line';
import type { Prescription, PrescriptionContent, PrescriptionState } from '../schemas';

export const RESPONSIBILITY_NOTICE =
  'The practitioner named above is solely responsible for this advice and prescription. Loupe gives no medical advice.';
export const QR_CODE_CAPTION = 'Scan to check that it is current';

const STATE_WARNINGS: Record<PrescriptionState, string | null> = {
  draft: 'Draft. This is not a valid prescription.',
  current: null,
  replaced: 'Replaced by a correction. Do not use this prescription.',
  void: 'Void. Do not use this prescription.',
};

/** A prescription, or the content that sharing would make into one. */
type DocumentSource = PrescriptionContent &
  Pick<Prescription, 'state' | 'prescriber' | 'patient' | 'verifyUrl' | 'voidReason'>;

export type LabelledText = { label: string; text: string };
export type PrescriptionDocument = ReturnType<typeof buildDocument>;

function listFilledTexts(texts: Record<string, string | null>): LabelledText[] {
  return Object.entries(texts).flatMap(([label, text]) =>
    text?.trim() ? [{ label, text: text.trim() }] : [],
  );
}

/** `issuedOn` is a date or an instant. */
export function buildDocument(source: DocumentSource, issuedOn: string) {
  const { prescriber, patient } = source;
  return {
    warning: STATE_WARNINGS[source.state],
    prescriber,
    credentials: `${prescriber.degrees.join(', ')} · Reg. no. ${prescriber.registrationNo}`,
    patientName: isolateDirection(patient.fullName ?? patient.firstName),
    patientDetails: `${patient.age}, ${patient.sex}`,
    date: formatDate(issuedOn),
    openingTexts: listFilledTexts({
      'Reason for voiding': source.voidReason,
      'Replaces an earlier prescription': source.replacesId && source.correctionReason,
      Diagnosis: source.diagnosis,
      Allergies: patient.allergies ?? 'not stated',
    }),
    medicines: source.medicines.map((line, index) => ({
      number: index + 1,
      product: formatProduct(line),
      directions: listDirections(line),
    })),
    closingTexts: listFilledTexts({
      Advice: source.advice,
      Investigations: source.investigations,
      Notes: source.notes,
      'Follow-up': source.followUpDate && formatDate(source.followUpDate),
    }),
    verifyUrl: source.verifyUrl,
  };
}

export function toDocument(prescription: Prescription): PrescriptionDocument {
  return buildDocument(prescription, prescription.sharedAt ?? prescription.updatedAt);
}
