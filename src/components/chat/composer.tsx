import type { Booking } from '@loupe/domain/bookings/schemas';
import { messageTextSchema } from '@loupe/domain/chat/schemas';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { FieldError } from '@/components/ui/field';
import { IconButton } from '@/components/ui/icon-button';
import { Row } from '@/components/ui/stack';
import { useAccount } from '@/data/account-context';
import { useChatDraft } from '@/data/chat/queue';
import { pickImage } from '@/lib/image-picker';
import type { LocalFile } from '@/lib/local-file';
import { deleteTemporaryFile } from '@/lib/temporary-file';

import { ChosenPhoto } from './chosen-photo';
import { ComposerInput } from './composer-input';

export function Composer({ booking }: { booking: Booking }) {
  const { chatChannelId } = booking;
  const { enqueueText, enqueueImage } = useAccount().chatQueue;
  const [draft, setDraft] = useChatDraft(chatChannelId);
  const [image, setImage] = useState<LocalFile | null>(null);
  useEffect(() => (image ? () => deleteTemporaryFile(image) : undefined), [image]);

  const parsedDraft = draft.trim() ? messageTextSchema.safeParse(draft) : undefined;
  const text = parsedDraft?.data;
  const errorMessage = parsedDraft?.error?.issues[0]?.message;

  function sendText() {
    if (!text) return;
    enqueueText(chatChannelId, text);
    setDraft('');
  }

  const imagePick = useMutation({
    mutationFn: () => pickImage(),
    onSuccess: (pickedImage) => pickedImage && setImage(pickedImage),
  });
  const imageSend = useMutation({
    mutationFn: (file: LocalFile) => enqueueImage(chatChannelId, file),
    onSuccess: () => {
      setImage(null);
      sendText();
    },
  });
  const canSend = Boolean(text ?? image) && !errorMessage && !imageSend.isPending;

  return (
    <>
      <FieldError message={errorMessage} />
      {image && <ChosenPhoto booking={booking} uri={image.uri} onRemove={() => setImage(null)} />}
      <Row align="flex-end">
        <IconButton icon="image-outline" label="Add a photo" onPress={() => imagePick.mutate()} />
        <ComposerInput value={draft} onChangeText={setDraft} />
        <IconButton
          icon="arrow-up"
          label="Send"
          variant="primary"
          disabled={!canSend}
          onPress={() => (image ? imageSend.mutate(image) : sendText())}
        />
      </Row>
    </>
  );
}
