import { AppState } from 'react-native';

import type { CreatePushGateway } from '@/lib/push-gateway';
import { requestNotificationPermission } from '@/lib/system-notifications';

import { showNotification } from './show-notification';

/** Stands in for a push vendor. It relies on the socket, so nothing reaches a closed app. */
export const createLocalPushGateway: CreatePushGateway = ({ socket }) => ({
  async register() {
    if (!(await requestNotificationPermission())) return;
    socket.addListener('notification.new', (notification) => {
      // In the foreground, the app shows its own banner.
      if (notification.isMuted || AppState.currentState === 'active') return;
      showNotification(notification);
    });
  },
  onNotification: (handler) => socket.addListener('notification.new', handler),
});
