import { onlineManager } from '@tanstack/react-query';
import type { ErrorBoundaryProps } from 'expo-router';
import { useEffect } from 'react';

import { Button } from '@/components/ui/button';
import { useSession } from '@/data/session';

import { AppFrame } from './app-frame';
import { BrandScreen } from './brand-screen';

export function CrashScreen({ error, retry }: ErrorBoundaryProps) {
  const { services, store } = useSession();
  useEffect(() => services.reportCrash?.(error), [services, error]);

  function retryWithFreshData() {
    // Cached data that fails to render would fail again before any refetch, even after a restart.
    if (onlineManager.isOnline()) void store.getState().account?.queryClient.resetQueries();
    void retry();
  }

  return (
    <AppFrame>
      <BrandScreen
        title="Something went wrong"
        message="Loupe couldn't show this screen. Your bookings, prescriptions and balance are safe."
        footer={<Button label="Reload Loupe" onPress={retryWithFreshData} />}
      />
    </AppFrame>
  );
}
