import { formatCount } from '@loupe/domain/text/plural';

import type { Account } from '@/data/account';

/** Names whatever exists only on this device, because sign-out deletes it. */
export function getSignOutWarning(account: Account): string {
  const unsentLines = [
    { count: account.drafts.countUnsent(), noun: 'prescription draft' },
    { count: account.chatQueue.countUnsent(), noun: 'chat message' },
    { count: account.privateNotes.countUnsent(), noun: 'private note' },
    { count: account.profileEdits.countUnsent(), noun: 'profile change' },
    { count: account.supportDrafts.countUnsent(), noun: 'support message' },
  ]
    .filter(({ count }) => count > 0)
    .map(({ count, noun }) => `• ${formatCount(count, noun)}`);

  if (unsentLines.length === 0) {
    return 'This wipes your data from this phone and stops visit reminders. Your bookings and hours stay in place.';
  }
  return ['You will lose what this phone has not sent yet:', ...unsentLines].join('\n');
}
