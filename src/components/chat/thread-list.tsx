import { formatCount } from '@loupe/domain/text/plural';
import { useIsFocused } from 'expo-router';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { KeyboardSpacer } from '@/components/ui/keyboard';
import { radii, shadows, spacing } from '@/constants/theme';
import { useMarkRead, useUnreadCount } from '@/data/chat/unread';
import { useIsAppActive } from '@/hooks/use-is-app-active';

import type { ThreadRow } from './thread-rows';

/** Within this many points of the bottom, the list follows new messages. */
const BOTTOM_THRESHOLD = 80;
const POSITION_OPTIONS = { minIndexForVisible: 0, autoscrollToTopThreshold: BOTTOM_THRESHOLD };
// Every mounted row adds to the cost of a frame, and the default batch of 10 takes several frames.
const MOUNTED_SCREEN_COUNT = 3;
const ROWS_PER_BATCH = 3;

type ThreadListProps = {
  bookingId: string;
  rows: ThreadRow[];
  renderRow: (row: ThreadRow) => ReactElement;
  bottomContent: ReactElement | null;
};

/**
 * Scrolls a thread, and marks it read while its bottom is on screen. The list is inverted, so the
 * newest row stays put when older pages load or the keyboard opens. FlashList 2.0 cannot invert.
 */
export function ThreadList(props: ThreadListProps) {
  const { bookingId, rows, renderRow, bottomContent } = props;
  const listRef = useRef<FlatList<ThreadRow>>(null);
  const [isAtBottom, setIsAtBottom] = useState(true);
  const unreadCount = useUnreadCount(bookingId);

  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  const newestSequence = rows.find((row) => row.type === 'message')?.message.sequence;
  useMarkRead(bookingId, isFocused && isAppActive && isAtBottom ? newestSequence : undefined);

  // Sending a message scrolls to it.
  const newestQueuedKey = rows[0]?.type === 'queued' ? rows[0].key : undefined;
  useEffect(() => {
    if (newestQueuedKey) listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [newestQueuedKey]);

  return (
    <>
      <View style={styles.frame}>
        <FlatList
          ref={listRef}
          role="log"
          aria-label="Messages"
          inverted
          data={rows}
          renderItem={({ item }) => renderRow(item)}
          ListHeaderComponent={bottomContent}
          onScroll={({ nativeEvent }) =>
            setIsAtBottom(nativeEvent.contentOffset.y <= BOTTOM_THRESHOLD)
          }
          scrollEventThrottle={50}
          windowSize={MOUNTED_SCREEN_COUNT}
          maxToRenderPerBatch={ROWS_PER_BATCH}
          maintainVisibleContentPosition={POSITION_OPTIONS}
          // Android's default of true stops text selection in rows, and can blank an inverted list.
          removeClippedSubviews={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        />
        {!isAtBottom && (
          <Button
            label={unreadCount > 0 ? formatCount(unreadCount, 'new message') : 'Latest'}
            icon="arrow-down"
            variant={unreadCount > 0 ? 'primary' : 'secondary'}
            size="compact"
            onPress={() => listRef.current?.scrollToOffset({ offset: 0, animated: false })}
            style={styles.latestButton}
          />
        )}
      </View>
      <KeyboardSpacer />
    </>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  content: { paddingVertical: spacing.sm, paddingHorizontal: spacing.gutter },
  latestButton: {
    position: 'absolute',
    alignSelf: 'center',
    bottom: spacing.md,
    borderRadius: radii.pill,
    boxShadow: shadows.raised,
  },
});
