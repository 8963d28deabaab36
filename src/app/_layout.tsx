import { Stack } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect } from 'react';

import { AppFrame } from '@/components/shell/app-frame';
import { useAreFontsSettled } from '@/lib/fonts';

export { CrashScreen as ErrorBoundary } from '@/components/shell/crash-screen';

export default function RootLayout() {
  const areFontsSettled = useAreFontsSettled();

  useEffect(() => {
    if (areFontsSettled) hideSplashScreen();
  }, [areFontsSettled]);

  if (!areFontsSettled) return null;
  return (
    <AppFrame>
      <Stack screenOptions={{ headerShown: false, animation: 'fade' }} />
    </AppFrame>
  );
}
