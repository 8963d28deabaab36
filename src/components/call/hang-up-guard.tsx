import { useState } from 'react';

import { Dialog } from '@/components/ui/dialog';
import { useDismissKey } from '@/hooks/use-dismiss-key';

/** Android's back gesture is easy to make by accident, so it asks before it ends the call. */
export function HangUpGuard({ onHangUp }: { onHangUp: () => void }) {
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  useDismissKey(() => setIsDialogOpen(true));
  if (!isDialogOpen) return null;
  return (
    <Dialog
      title="Leave the call?"
      message="You can rejoin until 15 minutes after the visit ends."
      confirmButton={{ label: 'Leave call', variant: 'danger', onPress: onHangUp }}
      cancelLabel="Stay"
      onCancel={() => setIsDialogOpen(false)}
    />
  );
}
