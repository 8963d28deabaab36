import type { Message } from '@loupe/domain/chat/schemas';
import { formatTime } from '@loupe/domain/time/format';
import { memo } from 'react';

import { PrivateImage } from '@/components/ui/private-image';
import { Touchable } from '@/components/ui/touchable';

import { Bubble, BUBBLE_IMAGE_STYLE } from './bubble';

type MessageBubbleProps = { message: Message; onOpenImage: (url: string) => void };

/** A message that the server holds. It is memoized because scrolling renders every mounted row. */
export const MessageBubble = memo(function MessageBubble(props: MessageBubbleProps) {
  const { from, text, imageUrl, createdAt } = props.message;
  const isOwn = from === 'practitioner';
  const time = formatTime(createdAt);
  return (
    <Bubble
      variant={isOwn ? 'outgoing' : 'incoming'}
      text={text}
      status={isOwn ? `Sent ${time}` : time}
    >
      {imageUrl ? (
        <Touchable aria-label="Open photo" onPress={() => props.onOpenImage(imageUrl)}>
          <PrivateImage
            url={imageUrl}
            size="thumbnail"
            label={isOwn ? 'Your photo' : "The patient's photo"}
            style={BUBBLE_IMAGE_STYLE}
          />
        </Touchable>
      ) : null}
    </Bubble>
  );
});
