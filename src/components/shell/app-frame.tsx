import { DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { KeyboardProvider } from '@/components/ui/keyboard';
import { colors, sizes } from '@/constants/theme';

const NAVIGATION_THEME = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: colors.page },
};

/** The providers that every screen needs, around a centred phone-width column. */
export function AppFrame({ children }: PropsWithChildren) {
  return (
    <View style={styles.window}>
      <StatusBar style="dark" />
      <View style={styles.column}>
        <KeyboardProvider>
          <ThemeProvider value={NAVIGATION_THEME}>{children}</ThemeProvider>
        </KeyboardProvider>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, alignItems: 'center', backgroundColor: colors.divider },
  column: {
    flex: 1,
    width: '100%',
    maxWidth: sizes.column,
    overflow: 'hidden',
    backgroundColor: colors.page,
  },
});
