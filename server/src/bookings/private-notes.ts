import { checkMergedNotes, mergePrivateNotes } from '@loupe/domain/bookings/private-notes';
import type { PrivateNotesEdit } from '@loupe/domain/bookings/schemas';

import type { User } from '../auth/authenticate';
import type { Context } from '../context';
import { assertAllowed } from '../http/refusals';
import { getAccessibleBooking } from './queries';

export function getPrivateNotes({ db }: Context, bookingId: string): string {
  const sql = 'SELECT text FROM private_notes WHERE bookingId = :bookingId';
  return db.getRow<{ text: string }>(sql, { bookingId })?.text ?? '';
}

/** Publishes no event and leaves `updatedAt` alone, so the patient cannot tell that notes exist. */
export function savePrivateNotes(
  context: Context,
  practitioner: User,
  bookingId: string,
  edit: PrivateNotesEdit,
): string {
  const { id } = getAccessibleBooking(context, practitioner, bookingId);
  const text = mergePrivateNotes(getPrivateNotes(context, id), edit);
  assertAllowed(checkMergedNotes(text));
  context.db.runStatement(
    `INSERT INTO private_notes (bookingId, text) VALUES (:id, :text)
     ON CONFLICT DO UPDATE SET text = :text`,
    { id, text },
  );
  return text;
}
