import { LinearGradient } from 'expo-linear-gradient';
import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { KeyboardAvoidingView } from '@/components/ui/keyboard';
import { Column } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { Wordmark } from '@/components/ui/wordmark';
import { gradients, spacing } from '@/constants/theme';

type BrandScreenProps = PropsWithChildren<{ title: string; message: string; footer: ReactNode }>;

/** The frame of the screens outside the tabs: sign-in, consent, errors. */
export function BrandScreen({ title, message, footer, children }: BrandScreenProps) {
  return (
    <LinearGradient colors={gradients.signIn} style={styles.fill}>
      <SafeAreaView style={styles.fill}>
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
          <Column gap="sm" style={styles.footer}>
            {footer}
          </Column>
        </KeyboardAvoidingView>
      </SafeAreaView>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { gap: spacing.xl, padding: spacing.gutter, paddingTop: spacing.xxl },
  footer: { padding: spacing.gutter, paddingTop: spacing.sm },
});
