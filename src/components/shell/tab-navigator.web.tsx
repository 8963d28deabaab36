import { useIsFocused } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import type { ComponentProps, PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';

import { HasLayoutContext } from '@/components/ui/has-layout-context';
import { Column } from '@/components/ui/stack';

/** Keeps a hidden tab's layout, as a phone does. A detached tab would be measured on each return. */
export function TabNavigator(props: ComponentProps<typeof Tabs>) {
  return (
    <HasLayoutContext value={useIsFocused()}>
      <Tabs
        detachInactiveScreens={false}
        screenLayout={({ children }) => <HideOnBlur>{children}</HideOnBlur>}
        {...props}
      />
    </HasLayoutContext>
  );
}

function HideOnBlur({ children }: PropsWithChildren) {
  return (
    <Column fill style={!useIsFocused() && styles.hidden}>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  hidden: { opacity: 0, visibility: 'hidden' },
});
