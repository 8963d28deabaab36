import { isLeftOpen, isPrescriptionDue } from '@loupe/domain/bookings/lifecycle';
import { checkJoin } from '@loupe/domain/bookings/rules';
import type { Booking } from '@loupe/domain/bookings/schemas';
import type { Patient } from '@loupe/domain/patients/schemas';
import { MINUTE_MS } from '@loupe/domain/time/durations';
import { formatDuration } from '@loupe/domain/time/format';

import { Tag, type TagProps } from '@/components/ui/tag';
import { useClock } from '@/hooks/use-clock';

const URGENT_EXPIRY_MS = 30 * MINUTE_MS;

/** The one thing about `booking` that needs the practitioner now, if there is any. */
export function getAttentionTag(booking: Booking, now: number): TagProps | null {
  if (booking.isPatientWaiting) return { label: 'Patient is waiting', tone: 'good' };
  if (isLeftOpen(booking, now)) return { label: 'Left open', tone: 'caution' };
  if (isPrescriptionDue(booking)) return { label: 'Prescription due', tone: 'caution' };
  return null;
}

function getExpiryTag({ expiresAt }: Booking, now: number): TagProps {
  const remainingMs = Date.parse(expiresAt) - now;
  return {
    label: remainingMs > 0 ? `${formatDuration(remainingMs)} left` : 'Expired',
    tone: remainingMs <= URGENT_EXPIRY_MS ? 'bad' : 'caution',
    icon: 'time-outline',
  };
}

function getStatusTag(booking: Booking, now: number): TagProps {
  const { status } = booking;
  if (booking.isRefunded) return { label: 'Refunded' };
  if (status === 'completed') return { label: 'Completed', tone: 'good' };
  if (status === 'requested') return getExpiryTag(booking, now);
  if (status === 'in_progress') return { label: 'In progress', tone: 'accent' };
  return checkJoin(booking, now)
    ? { label: 'Accepted', icon: 'checkmark' }
    : { label: 'Call is open', tone: 'accent', icon: 'videocam' };
}

export function StatusTag({ booking }: { booking: Booking }) {
  const tag = useClock(({ now }) => getAttentionTag(booking, now) ?? getStatusTag(booking, now));
  return <Tag {...tag} />;
}

export function AllergyTag({ patient }: { patient: Patient }) {
  return patient.allergies ? (
    <Tag label={`Allergy: ${patient.allergies}`} tone="bad" icon="alert-circle" />
  ) : (
    <Tag label="Allergies not stated" />
  );
}
