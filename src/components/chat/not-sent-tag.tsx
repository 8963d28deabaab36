import { Tag } from '@/components/ui/tag';
import { useQueuedMessages } from '@/data/chat/queue';

/** A queued message can be refused long after its chat was left, so the booking says so. */
export function NotSentTag({ channelId }: { channelId: string }) {
  const hasFailure = useQueuedMessages(channelId).some(({ failureReason }) => failureReason);
  return hasFailure && <Tag tone="bad" icon="alert-circle" label="Message not sent" />;
}
