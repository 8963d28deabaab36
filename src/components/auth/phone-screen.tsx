import { zodResolver } from '@hookform/resolvers/zod';
import { phoneFormSchema } from '@loupe/domain/auth/schemas';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { isTransientError } from '@/api/errors';
import { BrandScreen } from '@/components/shell/brand-screen';
import { Button } from '@/components/ui/button';
import { ErrorNotice } from '@/components/ui/error-notice';
import { FormTextField } from '@/components/ui/form-text-field';
import { Notice } from '@/components/ui/notice';
import { Column, Row } from '@/components/ui/stack';
import { useSession, useSessionState } from '@/data/session';
import { useIsTextLarge } from '@/hooks/use-is-text-large';

const DEFAULT_CALLING_CODE = '+91';

export function PhoneScreen() {
  const { requestCode } = useSession();
  const { hasExpired } = useSessionState();
  const isTextLarge = useIsTextLarge();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(phoneFormSchema),
    defaultValues: { callingCode: DEFAULT_CALLING_CODE, phone: '' },
  });
  const request = useMutation({
    mutationFn: requestCode,
    onSuccess: () => router.navigate('/code'),
  });
  const submitForm = () => void handleSubmit(({ phone }) => request.mutate(phone))();

  return (
    <BrandScreen
      title="Sign in to your practice"
      message={"We'll text you a six-digit code.\nNew to Loupe? Start here too."}
      footer={
        <>
          <ErrorNotice error={request.error} />
          <Button
            label={isTransientError(request.error) ? 'Try again' : 'Send code'}
            isLoading={request.isPending}
            onPress={submitForm}
          />
        </>
      }
    >
      {hasExpired && (
        <Notice tone="caution" title="Your sign-in has ended" body="Sign in again to continue." />
      )}
      <Row wrap align="flex-start">
        <Column style={isTextLarge ? styles.fullWidth : styles.callingCode}>
          <FormTextField
            control={control}
            name="callingCode"
            label="Country code"
            inputMode="tel"
            autoComplete="tel-country-code"
            selectTextOnFocus
          />
        </Column>
        <Column fill>
          <FormTextField
            control={control}
            name="phone"
            label="Mobile number"
            inputMode="tel"
            autoComplete="tel"
            onSubmitEditing={submitForm}
          />
        </Column>
      </Row>
    </BrandScreen>
  );
}

const styles = StyleSheet.create({
  callingCode: { width: 104 },
  fullWidth: { width: '100%' },
});
