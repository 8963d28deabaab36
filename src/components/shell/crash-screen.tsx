import type { ErrorBoundaryProps } from 'expo-router';
import { useEffect } from 'react';

import { Button } from '@/components/ui/button';
import { useSession } from '@/data/session';

import { AppFrame } from './app-frame';
import { BrandScreen } from './brand-screen';

export function CrashScreen({ error, retry }: ErrorBoundaryProps) {
  const { reportCrash } = useSession().services;
  useEffect(() => reportCrash?.(error), [reportCrash, error]);

  return (
    <AppFrame>
      <BrandScreen
        title="Something went wrong"
        message="Loupe couldn't show this screen. Your bookings, prescriptions and balance are safe."
        footer={<Button label="Try again" onPress={() => void retry()} />}
      />
    </AppFrame>
  );
}
