import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { Card } from '@/components/ui/card';
import { Chip } from '@/components/ui/chip';
import { ErrorNotice } from '@/components/ui/error-notice';
import { Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { sizes, spacing } from '@/constants/theme';
import type { Session } from '@/data/session';

import { TEST_LOGINS } from '../credentials';
import { SmsPreview } from './sms-preview';

/** Drawn over the sign-in screens: the SMS that would have arrived, and the test logins. */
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
        <Card style={[styles.floating, styles.top]}>
          <SmsPreview
            key={pendingCode.resendAt}
            apiUrl={session.services.apiUrl}
            phone={pendingCode.phone}
          />
        </Card>
      )}
      <Card style={[styles.floating, styles.bottom]}>
        <Text variant="small" color="secondaryText">
          Test logins, in development only
        </Text>
        <Row wrap>
          {TEST_LOGINS.map(({ label, phone }) => (
            <Chip key={phone} label={label} onPress={() => requestCode(phone)} />
          ))}
        </Row>
        <ErrorNotice error={error} />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  floating: {
    position: 'absolute',
    alignSelf: 'center',
    width: '90%',
    maxWidth: sizes.column - 2 * spacing.gutter,
  },
  top: { top: (initialWindowMetrics?.insets.top ?? 0) + spacing.sm, paddingVertical: 0 },
  bottom: { bottom: 120 },
});
