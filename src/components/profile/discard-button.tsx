import { useState } from 'react';

import { Button } from '@/components/ui/button';
import { Dialog } from '@/components/ui/dialog';

export function DiscardButton({ onDiscard }: { onDiscard: () => void }) {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button label="Discard" variant="secondary" fill onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <Dialog
          title="Discard your changes?"
          message="The form goes back to the profile that you last saved."
          confirmButton={{ label: 'Discard changes', variant: 'danger', onPress: onDiscard }}
          cancelLabel="Keep editing"
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
