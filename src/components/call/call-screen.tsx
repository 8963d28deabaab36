import type { BookingDetail } from '@loupe/domain/bookings/schemas';
import { checkPrescribe } from '@loupe/domain/prescriptions/rules';
import { router } from 'expo-router';
import { useStore } from 'zustand';

import { useProfile } from '@/data/profile';
import { useClock } from '@/hooks/use-clock';
import { navigateBack } from '@/lib/navigation';

import { ActiveCall } from './active-call';
import { InterruptedCall } from './interrupted-call';
import { useCall } from './use-call';
import { useCallBanners } from './use-call-banners';

export function CallScreen({ booking }: { booking: BookingDetail }) {
  const call = useCall(booking.id);
  useCallBanners(call, booking);
  const status = useStore(call.store, (state) => state.status);
  const profile = useProfile();
  const canPrescribe = useClock(({ now }) => !checkPrescribe(booking, profile.status, now));
  const isPrescriptionNext = canPrescribe && booking.attendance.met && !booking.prescriptionSummary;

  function hangUp(): void {
    call.hangUp();
    if (isPrescriptionNext) router.replace(`/bookings/${booking.id}/prescription`);
    else navigateBack();
  }

  if (
    status.phase === 'capture_failed' ||
    status.phase === 'dropped' ||
    status.phase === 'refused'
  ) {
    return (
      <InterruptedCall
        booking={booking}
        status={status}
        onRejoin={() => void call.join()}
        onPrescribe={isPrescriptionNext ? hangUp : undefined}
      />
    );
  }
  return <ActiveCall booking={booking} call={call} onHangUp={hangUp} />;
}
