import type { BookingDetail } from '@loupe/domain/bookings/schemas';
import { useStore } from 'zustand';

import { Card } from '@/components/ui/card';
import { Heading } from '@/components/ui/heading';
import { type SaveStatus, SaveStatusTag } from '@/components/ui/save-status-tag';
import { Tag } from '@/components/ui/tag';
import { TextField } from '@/components/ui/text-field';
import { useAccount } from '@/data/account-context';
import type { UnsavedEdit } from '@/data/bookings/private-notes';
import { useIsOnline } from '@/data/network';

type PrivateNotesProps = { booking: BookingDetail };

export function PrivateNotesCard({ booking }: PrivateNotesProps) {
  return (
    <Card>
      <PrivateNotesField booking={booking} />
    </Card>
  );
}

export function PrivateNotesField({ booking }: PrivateNotesProps) {
  const { store, editNotes } = useAccount().privateNotes;
  const edit = useStore(store, (edits) => edits[booking.id]);
  const isOnline = useIsOnline();
  const isBlank = !edit && !booking.privateNotes;
  return (
    <>
      <Heading
        title="Private notes"
        variant="subheading"
        trailing={
          isBlank ? (
            <Tag label="Only you" icon="lock-closed" />
          ) : (
            <SaveStatusTag status={getSaveStatus(edit, isOnline)} />
          )
        }
      />
      <TextField
        label="Shown to you at this patient's next visit"
        aria-label="Private notes"
        multiline
        value={edit?.text ?? booking.privateNotes}
        error={edit?.errorMessage}
        onChangeText={(text) => editNotes(booking.id, booking.privateNotes, text)}
      />
    </>
  );
}

function getSaveStatus(edit: UnsavedEdit | undefined, isOnline: boolean): SaveStatus {
  if (!edit) return 'saved';
  if (edit.errorMessage) return 'refused';
  return isOnline ? 'saving' : 'local';
}
