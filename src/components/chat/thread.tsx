import type { BookingDetail } from '@loupe/domain/bookings/schemas';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { PhotoViewer } from '@/components/photos/photo-viewer';
import { EmptyState } from '@/components/ui/empty-state';
import { NextPageLoader } from '@/components/ui/next-page-loader';
import { Notice } from '@/components/ui/notice';
import { QueryView } from '@/components/ui/query-view';
import { ScrollBody } from '@/components/ui/scroll-body';
import { TextButton } from '@/components/ui/text-button';
import { spacing } from '@/constants/theme';
import { useMessages } from '@/data/chat/history';
import { useQueuedMessages } from '@/data/chat/queue';
import { useToday } from '@/hooks/use-clock';

import { ThreadItem } from './thread-item';
import { ThreadList } from './thread-list';
import { buildThreadRows } from './thread-rows';

export function Thread({ booking, canSend }: { booking: BookingDetail; canSend: boolean }) {
  const { id, chatChannelId, prescriptions } = booking;
  const query = useMessages(booking);
  const { error } = query;
  const messages = query.data;
  const hasOlderMessages = !messages || query.hasNextPage;
  const queuedMessages = useQueuedMessages(chatChannelId);
  const today = useToday();
  const [openImageUrl, setOpenImageUrl] = useState<string | null>(null);
  const rows = useMemo(
    () => buildThreadRows({ messages, hasOlderMessages, queuedMessages, prescriptions, today }),
    [messages, hasOlderMessages, queuedMessages, prescriptions, today],
  );

  if (rows.every(({ type }) => type === 'loader')) {
    const message = canSend
      ? 'Ask a question, or request a photo. Only you and the patient see this chat.'
      : 'Nothing has been written in this chat.';
    return (
      <ScrollBody onRefresh={query.refetch}>
        <QueryView query={query} skeleton={['bubbles', 'bubbles']}>
          {() => <EmptyState icon="chatbubbles-outline" title="No messages" message={message} />}
        </QueryView>
      </ScrollBody>
    );
  }

  return (
    <>
      <ThreadList
        bookingId={id}
        rows={rows}
        renderRow={(row) =>
          row.type === 'loader' ? (
            // The list mounts a row as it nears the screen, which is the time to fetch.
            <NextPageLoader query={query} error={error} skeleton={['bubbles']} />
          ) : (
            <ThreadItem row={row} canSend={canSend} onOpenImage={setOpenImageUrl} />
          )
        }
        bottomContent={
          query.isRefetchError ? <StaleNotice onRetry={() => void query.refetch()} /> : null
        }
      />
      {openImageUrl && <PhotoViewer urls={[openImageUrl]} onClose={() => setOpenImageUrl(null)} />}
    </>
  );
}

function StaleNotice({ onRetry }: { onRetry: () => void }) {
  return (
    <View style={styles.notice}>
      <Notice tone="caution" title="The newest messages may be missing">
        <TextButton label="Retry" onPress={onRetry} />
      </Notice>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { paddingTop: spacing.sm, paddingBottom: spacing.xs },
});
