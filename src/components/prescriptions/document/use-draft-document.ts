import type { BookingDetail } from '@loupe/domain/bookings/schemas';
import {
  buildDocument,
  type PrescriptionDocument,
} from '@loupe/domain/prescriptions/document/model';
import { toPrescriber } from '@loupe/domain/prescriptions/prescriber';
import { findPrescription } from '@loupe/domain/prescriptions/rules';

import { useDraft } from '@/data/prescriptions/draft-hooks';
import { useProfile } from '@/data/profile';
import { useToday } from '@/hooks/use-clock';

/** The document that sharing the phone's draft now would produce. It needs no connection. */
export function useDraftDocument({
  id,
  patient,
  prescriptions,
}: BookingDetail): PrescriptionDocument {
  const content = useDraft(id, (draft) => draft.content);
  const profile = useProfile();
  const today = useToday();
  // Only the server knows the last approved registration number.
  const { registrationNo } = findPrescription(prescriptions, 'draft')?.prescriber ?? profile;
  const prescriber = toPrescriber(profile, registrationNo);
  return buildDocument(
    { ...content, prescriber, patient, state: 'current', verifyUrl: null, voidReason: null },
    today,
  );
}
