import { HankenGrotesk_400Regular } from '@expo-google-fonts/hanken-grotesk/400Regular';
import { HankenGrotesk_500Medium } from '@expo-google-fonts/hanken-grotesk/500Medium';
import { HankenGrotesk_600SemiBold } from '@expo-google-fonts/hanken-grotesk/600SemiBold';
import { HankenGrotesk_700Bold } from '@expo-google-fonts/hanken-grotesk/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { Stack } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect } from 'react';

import { AppFrame } from '@/components/shell/app-frame';
import { useSessionState } from '@/data/session';

export { CrashScreen as ErrorBoundary } from '@/components/shell/crash-screen';

const FONT_ASSETS = {
  HankenGrotesk_400Regular,
  HankenGrotesk_500Medium,
  HankenGrotesk_600SemiBold,
  HankenGrotesk_700Bold,
  ...Ionicons.font,
};

export default function RootLayout() {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const { isRestoring } = useSessionState();
  const isReady = (areFontsLoaded || fontError !== null) && !isRestoring;

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <AppFrame>
      <Stack screenOptions={{ headerShown: false, animation: 'fade' }} />
    </AppFrame>
  );
}
