import { LinearGradient } from 'expo-linear-gradient';
import { Fragment, type PropsWithChildren, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BottomBar } from '@/components/ui/bottom-bar';
import { FontScaleLimit } from '@/components/ui/font-scale-limit';
import { KeyboardAvoidingView } from '@/components/ui/keyboard';
import { Column } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { Wordmark } from '@/components/ui/wordmark';
import { gradients, spacing } from '@/constants/theme';

type BrandScreenProps = PropsWithChildren<{
  title: string;
  message: string;
  footer: ReactNode;
  /** Gives the footer an edge, for content that is long enough to scroll beneath it. */
  hasBottomBar?: boolean;
}>;

/** The frame of the screens outside the tabs: sign-in, consent, errors. */
export function BrandScreen({ title, message, footer, hasBottomBar, children }: BrandScreenProps) {
  const insets = useSafeAreaInsets();
  const safeArea = { paddingTop: insets.top, paddingBottom: hasBottomBar ? 0 : insets.bottom };
  const FooterFrame = hasBottomBar ? BottomBar : Fragment;
  return (
    <LinearGradient colors={gradients.signIn} style={[styles.fill, safeArea]}>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          <Wordmark />
          <Column gap="sm">
            <Text role="heading" variant="title">
              {title}
            </Text>
            <Text color="secondaryText">{message}</Text>
          </Column>
          <Column gap="md">{children}</Column>
        </ScrollView>
        <FooterFrame>
          <Column gap="sm" style={styles.footer}>
            <FontScaleLimit>{footer}</FontScaleLimit>
          </Column>
        </FooterFrame>
      </KeyboardAvoidingView>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { gap: spacing.xl, padding: spacing.gutter, paddingTop: spacing.xxl },
  footer: { padding: spacing.gutter, paddingTop: spacing.md },
});
