import { type PropsWithChildren, use } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '@/constants/theme';
import { useRefreshControl } from '@/hooks/use-refresh-control';

import { KeyboardAwareScrollView } from './keyboard';
import { FooterHeightContext } from './stack-screen';

type ScrollBodyProps = PropsWithChildren<{ onRefresh?: () => Promise<unknown> }>;

/** A screen's scrolling content. It keeps the focused input visible above the keyboard. */
export function ScrollBody({ onRefresh, children }: ScrollBodyProps) {
  return (
    <KeyboardAwareScrollView
      bottomOffset={use(FooterHeightContext) + spacing.xxl}
      keyboardShouldPersistTaps="handled"
      refreshControl={useRefreshControl(onRefresh)}
      contentContainerStyle={styles.content}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingTop: spacing.xs,
    paddingBottom: spacing.xl,
    paddingHorizontal: spacing.gutter,
  },
});
