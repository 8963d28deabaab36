import { checkJoin } from '@loupe/domain/bookings/rules';
import type { Booking } from '@loupe/domain/bookings/schemas';
import { formatPatient } from '@loupe/domain/patients/format';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import type { IconName } from '@/components/ui/icon';
import { ScrollBody } from '@/components/ui/scroll-body';
import { StackScreen } from '@/components/ui/stack-screen';
import { RECONNECT_TIMEOUT_SECONDS } from '@/data/call/room-client';
import type { InterruptedStatus } from '@/data/call/types';
import { useClock } from '@/hooks/use-clock';
import type { CaptureFailure } from '@/lib/call-media';
import { navigateBack } from '@/lib/navigation';
import { permissionSettings } from '@/lib/permission-settings';

import { MessageButton } from './message-button';

type Explanation = { icon: IconName; title: string; message: string };

const CAPTURE_EXPLANATIONS: Record<CaptureFailure, Explanation> = {
  permission_denied: {
    icon: 'lock-closed-outline',
    title: 'Allow the camera and microphone',
    message: `A video visit needs both. Allow them in ${permissionSettings.location}, then try again.`,
  },
  device_missing: {
    icon: 'videocam-off-outline',
    title: 'No camera or microphone found',
    message: 'A video visit needs both. Connect them and try again, or join from another device.',
  },
  device_unavailable: {
    icon: 'videocam-off-outline',
    title: "The camera or microphone didn't start",
    message: 'Another app may be using it. Close that app, then try again.',
  },
};

function getExplanation(status: InterruptedStatus): Explanation {
  switch (status.phase) {
    case 'capture_failed':
      return CAPTURE_EXPLANATIONS[status.failure];
    case 'refused':
      return { icon: 'call-outline', title: "You're not in the call", message: status.message };
    case 'dropped':
      return {
        icon: 'cloud-offline-outline',
        title: 'The call dropped',
        message: `We couldn't connect for ${RECONNECT_TIMEOUT_SECONDS} seconds. Check your signal, then rejoin. Your time together so far still counts.`,
      };
  }
}

type InterruptedCallProps = {
  booking: Booking;
  status: InterruptedStatus;
  onRejoin: () => void;
  onPrescribe?: () => void;
};

/** Says why the call is not running, and offers each way forward. */
export function InterruptedCall({ booking, status, onRejoin, onPrescribe }: InterruptedCallProps) {
  const canJoin = useClock(({ now }) => !checkJoin(booking, now));
  const hasCaptureFailed = status.phase === 'capture_failed';
  const isPermissionDenied = hasCaptureFailed && status.failure === 'permission_denied';
  const openSettings = isPermissionDenied ? permissionSettings.open : undefined;

  const rejoinButtons = (
    <>
      {openSettings && <Button label="Open Settings" onPress={openSettings} />}
      <Button
        label={hasCaptureFailed ? 'Try again' : 'Rejoin'}
        variant={openSettings ? 'secondary' : 'primary'}
        icon="videocam"
        onPress={onRejoin}
      />
    </>
  );

  return (
    <StackScreen
      title="Video call"
      subtitle={formatPatient(booking.patient)}
      footer={canJoin ? rejoinButtons : <Button label="Close" onPress={navigateBack} />}
    >
      <ScrollBody>
        <EmptyState {...getExplanation(status)} />
        {canJoin && <MessageButton booking={booking} />}
        {onPrescribe && (
          <Button
            label="Write prescription"
            variant="secondary"
            icon="document-text-outline"
            onPress={onPrescribe}
          />
        )}
      </ScrollBody>
    </StackScreen>
  );
}
