import type { ErrorBoundaryProps } from 'expo-router';

import { Button } from '@/components/ui/button';

import { AppFrame } from './app-frame';
import { BrandScreen } from './brand-screen';

export function CrashScreen({ retry }: ErrorBoundaryProps) {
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
