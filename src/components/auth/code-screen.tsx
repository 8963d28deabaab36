import { formatPhone } from '@loupe/domain/auth/phone';
import { CODE_LENGTH, codeSchema } from '@loupe/domain/auth/schemas';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState } from 'react';

import { getErrorMessage, isTransientError } from '@/api/errors';
import { BrandScreen } from '@/components/shell/brand-screen';
import { Button } from '@/components/ui/button';
import { Field } from '@/components/ui/field';
import { Row } from '@/components/ui/stack';
import { TextButton } from '@/components/ui/text-button';
import { useSession } from '@/data/session';

import { CodeInput } from './code-input';
import { ResendButton } from './resend-button';

const NO_BREAK_SPACE = '\u00A0';

export function CodeScreen({ phone, resendAt }: { phone: string; resendAt: number }) {
  const { requestCode, verifyCode } = useSession();
  const [code, setCode] = useState('');
  const [errorMessage, setErrorMessage] = useState<string>();
  const phoneText = formatPhone(phone).replaceAll(' ', NO_BREAK_SPACE);

  const resend = useMutation({
    mutationFn: () => requestCode(phone),
    onSuccess: () => handleCodeChange(''),
    onError: (error) => setErrorMessage(getErrorMessage(error)),
  });
  const verification = useMutation({
    mutationFn: (enteredCode: string) => verifyCode(phone, enteredCode),
    onError(error) {
      setErrorMessage(getErrorMessage(error));
      // After a network failure the code may be right, so it stays for the retry.
      if (!isTransientError(error)) setCode('');
    },
  });

  function submitCode(enteredCode: string) {
    const { error } = codeSchema.safeParse(enteredCode);
    setErrorMessage(error?.issues[0]?.message);
    if (!error && !verification.isPending) verification.mutate(enteredCode);
  }

  function handleCodeChange(enteredCode: string) {
    setCode(enteredCode);
    setErrorMessage(undefined);
    if (enteredCode.length === CODE_LENGTH) submitCode(enteredCode);
  }

  return (
    <BrandScreen
      title="Enter your code"
      message={`We sent it to ${phoneText}.\nIt works for 5 minutes.`}
      footer={
        <Button
          label="Sign in"
          isLoading={verification.isPending}
          onPress={() => submitCode(code)}
        />
      }
    >
      <Field label="Six-digit code" error={errorMessage}>
        <CodeInput code={code} hasError={Boolean(errorMessage)} onChange={handleCodeChange} />
      </Field>
      <Row wrap justify="space-between">
        <ResendButton resendAt={resendAt} isSending={resend.isPending} onPress={resend.mutate} />
        <TextButton label="Change number" onPress={() => router.dismissTo('/sign-in')} />
      </Row>
    </BrandScreen>
  );
}
