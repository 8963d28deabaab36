import { MAX_UNREAD_COUNT } from '@loupe/domain/notifications/schemas';

export function formatUnreadCount(count: number): string {
  return count < MAX_UNREAD_COUNT ? `${count} unread` : `${MAX_UNREAD_COUNT} or more unread`;
}
