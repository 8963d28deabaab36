import type { BookingDetail } from '@loupe/domain/bookings/schemas';
import { findPrescription } from '@loupe/domain/prescriptions/rules';
import { useState } from 'react';

import { useReconciledDraft } from '@/data/prescriptions/draft-hooks';

import { SharedPrescriptionScreen } from './document/shared-prescription-screen';
import { EditorScreen } from './editor/editor-screen';

/** A booking's current prescription, or the editor while it has a draft or nothing yet. */
export function BookingPrescriptionScreen({ booking }: { booking: BookingDetail }) {
  const hasDraft = useReconciledDraft(booking);
  const currentId = findPrescription(booking.prescriptions, 'current')?.id;
  // Remembered so that a prescription stays on screen when it is voided.
  const [sharedId, setSharedId] = useState(currentId);
  if (currentId && currentId !== sharedId) setSharedId(currentId);

  const shared = booking.prescriptions.find(({ id }) => id === sharedId);
  if (hasDraft || !shared) return <EditorScreen booking={booking} />;
  return <SharedPrescriptionScreen booking={booking} prescription={shared} offersNextStep />;
}
