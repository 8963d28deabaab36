import { Button, type ButtonProps } from '@/components/ui/button';
import { ErrorNotice } from '@/components/ui/error-notice';
import type { useSaveSchedule } from '@/data/availability';
import { useOfflineRefusal } from '@/data/network';

type SaveScheduleButtonProps = ButtonProps & { save: ReturnType<typeof useSaveSchedule> };

/** A button that shows the progress and the error of `save`, and is disabled offline. */
export function SaveScheduleButton({ save, refusal, ...buttonProps }: SaveScheduleButtonProps) {
  const offlineRefusal = useOfflineRefusal('change your hours');
  return (
    <>
      <ErrorNotice error={save.error} />
      <Button {...buttonProps} refusal={offlineRefusal ?? refusal} isLoading={save.isPending} />
    </>
  );
}
