import { useState } from 'react';

import { Dialog } from '@/components/ui/dialog';
import { TextButton } from '@/components/ui/text-button';

export function DeleteUnsentButton({ onDelete }: { onDelete: () => void }) {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <TextButton label="Delete" onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <Dialog
          title="Delete this message?"
          message="The patient never received it, and you can't get it back."
          confirmButton={{ label: 'Delete', variant: 'danger', onPress: onDelete }}
          cancelLabel="Keep it"
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
