import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useIsFocused } from 'expo-router';
import { useEffect, useRef } from 'react';
import { Freeze } from 'react-freeze';

// The default on a phone. On web it is twice this, which delays a list's first frame.
const DRAW_DISTANCE = 250;

/**
 * A FlashList that stops rendering while its screen is hidden. A hidden element has no size in a
 * browser, so the list would find that all of its rows fit, and mount them.
 */
export function RecyclingList<Item>(props: FlashListProps<Item>) {
  const listRef = useRef<FlashListRef<Item>>(null);
  const isFocused = useIsFocused();

  // A scroll that ended while the screen was hidden has reported an offset of zero.
  useEffect(() => {
    const scrollElement = listRef.current?.getScrollableNode() as HTMLElement | undefined;
    if (isFocused) scrollElement?.dispatchEvent(new Event('scroll'));
  }, [isFocused]);

  return (
    <Freeze freeze={!isFocused}>
      <FlashList ref={listRef} drawDistance={DRAW_DISTANCE} {...props} />
    </Freeze>
  );
}
