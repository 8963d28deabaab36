import { Avatar } from '@/components/ui/avatar';
import { ListRow } from '@/components/ui/list-row';
import { Sheet } from '@/components/ui/sheet';

type BookingMenuProps = { onCancelVisit: () => void; onCancelDay: () => void; onClose: () => void };

export function BookingMenu({ onCancelVisit, onCancelDay, onClose }: BookingMenuProps) {
  return (
    <Sheet title="More actions" onClose={onClose}>
      <ListRow
        title="Cancel this visit"
        subtitle="The patient is refunded in full."
        leading={<Avatar icon="close-circle-outline" tone="bad" />}
        onPress={onCancelVisit}
      />
      <ListRow
        title="Cancel the rest of today"
        subtitle="For an emergency. You see who is affected first."
        leading={<Avatar icon="warning-outline" tone="bad" />}
        onPress={onCancelDay}
      />
    </Sheet>
  );
}
