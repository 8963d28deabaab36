import type { BookingDetail } from '@loupe/domain/bookings/schemas';
import { useStore } from 'zustand';

import { Card } from '@/components/ui/card';
import { Heading } from '@/components/ui/heading';
import { Tag } from '@/components/ui/tag';
import { TextField } from '@/components/ui/text-field';
import { useAccount } from '@/data/account-context';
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
  const { editNotes } = useAccount().privateNotes;
  const edit = useUnsavedEdit(booking.id);
  return (
    <>
      <Heading
        title="Private notes"
        variant="subheading"
        trailing={<SaveStateTag booking={booking} />}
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

function SaveStateTag({ booking }: PrivateNotesProps) {
  const isOnline = useIsOnline();
  const edit = useUnsavedEdit(booking.id);
  if (edit?.errorMessage) return <Tag label="Not saved" tone="bad" icon="alert-circle" />;
  if (edit && !isOnline) return <Tag label="Saved on this phone" tone="caution" />;
  if (edit) return <Tag label="Saving…" />;
  if (booking.privateNotes) return <Tag label="Saved" tone="good" icon="checkmark" />;
  return <Tag label="Only you" icon="lock-closed" />;
}

function useUnsavedEdit(bookingId: string) {
  return useStore(useAccount().privateNotes.store, (edits) => edits[bookingId]);
}
