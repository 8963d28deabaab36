import { notificationRoutes } from '@loupe/domain/notifications/routes';
import type { NotificationSettings } from '@loupe/domain/notifications/schemas';
import { useMutation, useQuery } from '@tanstack/react-query';

import { useAccount } from './account-context';

const SETTINGS_KEY = ['notification-settings'];

export function useNotificationSettings() {
  const { api } = useAccount();
  return useQuery({
    queryKey: SETTINGS_KEY,
    queryFn: () => api.callRoute(notificationRoutes.getSettings, {}),
  });
}

export function useSaveNotificationSettings() {
  const { api, queryClient } = useAccount();
  return useMutation({
    // Mutations of one scope run in series, so a slow reply cannot undo a later change.
    scope: { id: 'notification-settings' },
    mutationFn: (body: Partial<NotificationSettings>) =>
      api.callRoute(notificationRoutes.saveSettings, { body }),
    async onSuccess(settings) {
      await queryClient.cancelQueries({ queryKey: SETTINGS_KEY });
      queryClient.setQueryData(SETTINGS_KEY, settings);
    },
  });
}
