import { createNotification } from '@loupe/server/notifications/notifications';

import type { Practice } from './bookings';

export function sendNotification({ server, practitioner }: Practice, content = {}) {
  createNotification(server.getContext(), practitioner.id, {
    type: 'payout',
    title: 'Withdrawal paid',
    body: 'It is on its way to your bank.',
    targetRoute: '/wallet',
    ...content,
  });
}

/** Newest first. */
export async function listUnreadTitles({ practitioner }: Practice) {
  const { items } = await practitioner.get('/notifications');
  return items.filter(({ read }) => !read).map(({ title }) => title);
}
