import { formatCount } from '@loupe/domain/text/plural';

import { Tag } from '@/components/ui/tag';
import { useUnreadCount } from '@/data/chat/unread';

/** Renders nothing while the booking has no unread messages. */
export function UnreadTag({ bookingId }: { bookingId: string }) {
  const unreadCount = useUnreadCount(bookingId);
  if (unreadCount === 0) return null;
  return <Tag tone="accent" icon="chatbubble" label={formatCount(unreadCount, 'new message')} />;
}
