import { formatCount } from '@loupe/domain/text/plural';

import type { Account } from '@/data/account';
import { loadProfileEdits } from '@/data/profile-edits';
import { loadSupportDrafts } from '@/data/support-drafts';

/** Names whatever exists only on this device, because sign-out deletes it. */
export async function getSignOutWarning(account: Account): Promise<string> {
  const profileEdits = await loadProfileEdits(account.storage);
  const supportDrafts = await loadSupportDrafts(account.storage);
  const unsentLines = [
    { count: account.drafts.countUnsent(), noun: 'prescription draft' },
    { count: account.chatQueue.countUnsent(), noun: 'chat message' },
    { count: account.privateNotes.countUnsent(), noun: 'private note' },
    { count: Object.keys(profileEdits).length, noun: 'profile change' },
    { count: Object.keys(supportDrafts).length, noun: 'support message' },
  ]
    .filter(({ count }) => count > 0)
    .map(({ count, noun }) => `• ${formatCount(count, noun)}`);

  if (unsentLines.length === 0) {
    return 'This wipes your data from this phone and stops visit reminders. Your bookings and hours stay in place.';
  }
  return ['You will lose what this phone has not sent yet:', ...unsentLines].join('\n');
}
