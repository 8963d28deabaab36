import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useIsFocused } from 'expo-router';
import { type PropsWithChildren, useEffect, useEffectEvent, useRef } from 'react';
import { Freeze } from 'react-freeze';

// The default on a phone. On web it is twice this, which delays a list's first frame.
const DRAW_DISTANCE = 250;

export function RecyclingList<Item>(props: FlashListProps<Item>) {
  const listRef = useRef<FlashListRef<Item>>(null);

  // A scroll that ended while the screen was hidden has reported an offset of zero.
  function reportScrollOffset() {
    const scrollElement = listRef.current?.getScrollableNode() as HTMLElement | undefined;
    scrollElement?.dispatchEvent(new Event('scroll'));
  }

  return (
    <FreezeOnBlur onFocus={reportScrollOffset}>
      <FlashList ref={listRef} drawDistance={DRAW_DISTANCE} {...props} />
    </FreezeOnBlur>
  );
}

/**
 * Stops rendering `children` while their screen is hidden. A hidden element has no size in a
 * browser, so a list would find that all of its rows fit, and mount them.
 */
function FreezeOnBlur({ onFocus, children }: PropsWithChildren<{ onFocus: () => void }>) {
  const isFocused = useIsFocused();
  const handleFocus = useEffectEvent(onFocus);
  useEffect(() => {
    if (isFocused) handleFocus();
  }, [isFocused]);
  return <Freeze freeze={!isFocused}>{children}</Freeze>;
}
