import { Image } from 'expo-image';

import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { TextButton } from '@/components/ui/text-button';
import { useAccount } from '@/data/account-context';
import { useQueuedImageUri } from '@/data/chat/images';
import type { QueuedMessage } from '@/data/chat/store';
import { useIsOnline } from '@/data/network';

import { Bubble, BUBBLE_IMAGE_STYLE } from './bubble';
import { DeleteUnsentButton } from './delete-unsent-button';

type QueuedBubbleProps = { message: QueuedMessage; canRetry: boolean };

/** A message that is on its way, or that the server refused. */
export function QueuedBubble({ message, canRetry }: QueuedBubbleProps) {
  const { retryMessage, removeMessage } = useAccount().chatQueue;
  const isOnline = useIsOnline();
  const { clientId, text, imageUrl, failureReason } = message;
  const image = text === undefined && <QueuedImage clientId={clientId} />;

  if (!failureReason) {
    const status = isOnline ? 'Sending' : 'Sends when you reconnect';
    return (
      <Column>
        <Bubble variant="outgoing" text={text} status={status}>
          {image}
        </Bubble>
        {image && !imageUrl && (
          <Row justify="flex-end">
            <TextButton label="Cancel photo" onPress={() => removeMessage(message)} />
          </Row>
        )}
      </Column>
    );
  }

  return (
    <Column>
      <Bubble variant="failed" text={text} status="Not sent">
        {image}
      </Bubble>
      <Text variant="caption" color="bad" align="right">
        {failureReason}
      </Text>
      <Row wrap gap="gutter" justify="flex-end">
        {canRetry && <TextButton label="Try again" onPress={() => retryMessage(message)} />}
        <DeleteUnsentButton onDelete={() => removeMessage(message)} />
      </Row>
    </Column>
  );
}

function QueuedImage({ clientId }: { clientId: string }) {
  return (
    <Image
      source={useQueuedImageUri(clientId)}
      cachePolicy="none"
      accessibilityLabel="Your photo"
      style={BUBBLE_IMAGE_STYLE}
    />
  );
}
