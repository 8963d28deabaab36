import type { Booking } from '@loupe/domain/bookings/schemas';
import { messageTextSchema } from '@loupe/domain/chat/schemas';
import { useMutation } from '@tanstack/react-query';
import { Image } from 'expo-image';
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { Notice } from '@/components/ui/notice';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { colors, radii, sizes } from '@/constants/theme';
import { useAccount } from '@/data/account-context';
import { useChatDraft } from '@/data/chat/queue';
import { pickImage } from '@/lib/image-picker';
import type { LocalFile } from '@/lib/local-file';
import { deleteTemporaryFile } from '@/lib/temporary-file';

import { ComposerInput } from './composer-input';

export function Composer({ booking: { chatChannelId, patient } }: { booking: Booking }) {
  const { enqueueText, enqueueImage } = useAccount().chatQueue;
  const [draft, setDraft] = useChatDraft(chatChannelId);
  // A chosen photo waits for Send, because one sent to the wrong patient cannot be taken back.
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
      {errorMessage && <Notice tone="bad" title={errorMessage} />}
      {image && (
        <Row gap="md">
          <Image
            source={image.uri}
            cachePolicy="none"
            accessibilityLabel="Chosen photo"
            style={styles.preview}
          />
          <Column fill>
            <Text variant="small" color="secondaryText" numberOfLines={2}>
              Ready to send to {patient.firstName}
            </Text>
          </Column>
          <IconButton
            icon="close"
            label="Remove photo"
            variant="plain"
            onPress={() => setImage(null)}
          />
        </Row>
      )}
      <Row align="flex-end">
        <IconButton icon="image-outline" label="Add a photo" onPress={() => imagePick.mutate()} />
        <ComposerInput value={draft} onChangeText={setDraft} />
        <Touchable
          aria-label="Send"
          disabled={!canSend}
          onPress={() => (image ? imageSend.mutate(image) : sendText())}
          style={[styles.sendButton, !canSend && styles.disabled]}
        >
          <Icon name="arrow-up" size={22} color={canSend ? 'inverseText' : 'secondaryText'} />
        </Touchable>
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  preview: { width: 88, height: 88, borderRadius: radii.field },
  sendButton: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
  disabled: { backgroundColor: colors.divider },
});
