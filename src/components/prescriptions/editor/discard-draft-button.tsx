import { useState } from 'react';

import { Dialog } from '@/components/ui/dialog';
import { Row } from '@/components/ui/stack';
import { TextButton } from '@/components/ui/text-button';
import { useOfflineRefusal } from '@/data/network';
import { useDraft } from '@/data/prescriptions/draft-hooks';
import { BLANK_DRAFT } from '@/data/prescriptions/draft-store';
import { useDiscardDraft } from '@/data/prescriptions/mutations';

export function DiscardDraftButton({ bookingId }: { bookingId: string }) {
  const hasDraft = useDraft(bookingId, (draft) => draft !== BLANK_DRAFT);
  const discard = useDiscardDraft(bookingId);
  const offlineRefusal = useOfflineRefusal('discard it');
  const [isConfirming, setIsConfirming] = useState(false);
  const closeDialog = () => setIsConfirming(false);
  if (!hasDraft) return null;

  return (
    <Row justify="center">
      <TextButton
        label="Discard draft"
        icon="trash-outline"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <Dialog
          title="Discard this draft?"
          message="What you wrote here is deleted. Anything already shared stays as it is."
          cancelLabel="Keep writing"
          onCancel={closeDialog}
          confirmButton={{
            label: 'Discard',
            variant: 'danger',
            refusal: offlineRefusal,
            isLoading: discard.isPending,
            onPress: () => discard.mutate(undefined, { onSettled: closeDialog }),
          }}
        />
      )}
    </Row>
  );
}
