import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { Card } from '@/components/ui/card';
import { ErrorNotice } from '@/components/ui/error-notice';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { TextButton } from '@/components/ui/text-button';
import { colors, sizes, spacing } from '@/constants/theme';
import type { Session } from '@/data/session';

import { TEST_LOGINS } from '../credentials';
import { SmsPreview } from './sms-preview';

/** The SMS that would have arrived, over the sign-in screens, and the test logins below them. */
export function SignInOverlay({ session }: { session: Session }) {
  const { isRestoring, account, pendingCode } = useStore(session.store);
  const [error, setError] = useState<Error | null>(null);
  if (isRestoring || account) return null;

  function requestCode(phone: string) {
    setError(null);
    session.requestCode(phone).then(() => router.navigate('/code'), setError);
  }

  return (
    <>
      {pendingCode && (
        <Card style={styles.sms}>
          <SmsPreview
            key={pendingCode.resendAt}
            apiUrl={session.services.apiUrl}
            phone={pendingCode.phone}
          />
        </Card>
      )}
      <Column style={styles.logins}>
        <Text variant="caption" color="secondaryText" align="center">
          Test logins, in development only
        </Text>
        <Row wrap gap="md" justify="center">
          {TEST_LOGINS.map(({ label, phone }) => (
            <TextButton key={phone} label={label} onPress={() => requestCode(phone)} />
          ))}
        </Row>
        <ErrorNotice error={error} />
      </Column>
    </>
  );
}

const styles = StyleSheet.create({
  sms: {
    position: 'absolute',
    alignSelf: 'center',
    width: '90%',
    maxWidth: sizes.column - 2 * spacing.gutter,
    top: (initialWindowMetrics?.insets.top ?? 0) + spacing.sm,
    paddingVertical: 0,
  },
  logins: {
    paddingTop: spacing.sm,
    paddingBottom: initialWindowMetrics?.insets.bottom,
    backgroundColor: colors.card,
  },
});
