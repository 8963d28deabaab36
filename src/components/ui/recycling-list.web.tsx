import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useIsFocused } from 'expo-router';
import {
  type PropsWithChildren,
  use,
  useEffect,
  useEffectEvent,
  useLayoutEffect,
  useRef,
} from 'react';
import { Freeze } from 'react-freeze';
import { View, type ViewProps } from 'react-native';

import { HasLayoutContext } from './has-layout-context';

// The default on a phone. On web it is twice this, which delays a list's first frame.
const DRAW_DISTANCE = 250;

export function RecyclingList<Item>(props: FlashListProps<Item>) {
  const listRef = useRef<FlashListRef<Item>>(null);

  // A scroll that ended while the screen was covered has reported an offset of zero.
  function reportScrollOffset() {
    const scrollElement = listRef.current?.getScrollableNode() as HTMLElement | undefined;
    scrollElement?.dispatchEvent(new Event('scroll'));
  }

  return (
    <FreezeWithoutLayout onUnfreeze={reportScrollOffset}>
      <FlashList
        ref={listRef}
        drawDistance={DRAW_DISTANCE}
        CellRendererComponent={ListCell}
        {...props}
      />
    </FreezeWithoutLayout>
  );
}

/**
 * react-native-web reports a layout one task late. If the list shrank meanwhile, the earlier
 * `onLayout` holds an index that FlashList throws on, so the latest one is called instead.
 */
function ListCell({ onLayout, ...props }: ViewProps) {
  const onLayoutRef = useRef(onLayout);
  useLayoutEffect(() => {
    onLayoutRef.current = onLayout;
  });
  return <View {...props} onLayout={(event) => onLayoutRef.current?.(event)} />;
}

/**
 * Stops rendering `children` while a pushed screen covers theirs. A covered element has no size in a
 * browser, so a list would find that all of its rows fit, and mount them.
 */
function FreezeWithoutLayout(props: PropsWithChildren<{ onUnfreeze: () => void }>) {
  const isFocused = useIsFocused();
  const hasLayout = use(HasLayoutContext) ?? isFocused;
  const handleUnfreeze = useEffectEvent(props.onUnfreeze);
  useEffect(() => {
    if (hasLayout) handleUnfreeze();
  }, [hasLayout]);
  return <Freeze freeze={!hasLayout}>{props.children}</Freeze>;
}
