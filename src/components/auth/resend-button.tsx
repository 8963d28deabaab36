import { SECOND_MS } from '@loupe/domain/time/durations';
import { formatDuration } from '@loupe/domain/time/format';

import { TextButton } from '@/components/ui/text-button';

import { useSecondsUntil } from './use-seconds-until';

type ResendButtonProps = { resendAt: number; isSending: boolean; onPress: () => void };

export function ResendButton({ resendAt, isSending, onPress }: ResendButtonProps) {
  const seconds = useSecondsUntil(resendAt);
  const delayText = seconds < 60 ? `${seconds} s` : formatDuration(seconds * SECOND_MS);
  return (
    <TextButton
      label={seconds > 0 ? `Resend code in ${delayText}` : 'Resend code'}
      disabled={seconds > 0 || isSending}
      onPress={() => onPress()}
    />
  );
}
