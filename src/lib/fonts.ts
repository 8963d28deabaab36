import { HankenGrotesk_400Regular } from '@expo-google-fonts/hanken-grotesk/400Regular';
import { HankenGrotesk_500Medium } from '@expo-google-fonts/hanken-grotesk/500Medium';
import { HankenGrotesk_600SemiBold } from '@expo-google-fonts/hanken-grotesk/600SemiBold';
import { HankenGrotesk_700Bold } from '@expo-google-fonts/hanken-grotesk/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { loadAsync, useFonts } from 'expo-font';

const FONT_ASSETS = {
  HankenGrotesk_400Regular,
  HankenGrotesk_500Medium,
  HankenGrotesk_600SemiBold,
  HankenGrotesk_700Bold,
  ...Ionicons.font,
};

/** Lets the fonts load during the first render, instead of after it. */
export function startLoadingFonts(): void {
  // A font that fails to load is replaced by the system's.
  loadAsync(FONT_ASSETS).catch(() => undefined);
}

export function useAreFontsSettled(): boolean {
  const [areLoaded, error] = useFonts(FONT_ASSETS);
  return areLoaded || error !== null;
}
