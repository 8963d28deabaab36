import type { Account } from './account';
import { refreshQueries } from './query-client';

export function subscribeToNotifications({ socket, banners, queryClient }: Account): void {
  socket.addListener('notification.new', ({ type, title, body, targetRoute }) => {
    banners.showBanner({ tone: 'accent', title, body, targetRoute });
    // A review decision changes the profile, the slots and which actions are allowed.
    if (type === 'account') void refreshQueries(queryClient);
  });
}
