import type { Refusal } from '@loupe/domain/api/refusal';
import {
  checkAccept,
  checkCancel,
  checkComplete,
  checkDecline,
} from '@loupe/domain/bookings/rules';
import type { Booking } from '@loupe/domain/bookings/schemas';

import type { User } from '../auth/authenticate';
import type { Context } from '../context';
import { assertAllowed } from '../http/refusals';
import { getPractitionerStatus } from '../profile/practitioners';
import { type BookingViewer, getBooking } from './queries';
import { applyTransition, type Transition } from './transitions';

export function acceptBooking(context: Context, practitioner: User, id: string): Booking {
  const transition = { status: 'accepted', by: 'practitioner' } as const;
  return runAction(context, practitioner, id, transition, (booking, now) =>
    checkAccept(booking, getPractitionerStatus(context, practitioner.id), now),
  );
}

export function declineBooking(
  context: Context,
  practitioner: User,
  id: string,
  reason: string,
): Booking {
  const transition = { status: 'declined', by: 'practitioner', reason } as const;
  return runAction(context, practitioner, id, transition, checkDecline);
}

export function completeBooking(context: Context, practitioner: User, id: string): Booking {
  const transition = { status: 'completed', by: 'practitioner' } as const;
  return runAction(context, practitioner, id, transition, checkComplete);
}

export function cancelBooking(
  context: Context,
  caller: BookingViewer,
  id: string,
  reason: string,
): Booking {
  const by = caller.role === 'platform' ? 'patient' : caller.role;
  return runAction(context, caller, id, { status: 'cancelled', by, reason }, (booking, now) =>
    checkCancel(booking, by, now),
  );
}

function runAction(
  context: Context,
  viewer: BookingViewer,
  id: string,
  transition: Transition,
  checkAction: (booking: Booking, now: number) => Refusal | null,
): Booking {
  return context.db.runTransaction(() => {
    const booking = getBooking(context, viewer, id);
    if (isAlreadyApplied(booking, transition)) return booking;
    assertAllowed(checkAction(booking, context.getNow()));
    return applyTransition(context, id, transition);
  });
}

/** A client that lost the reply repeats its action, which must succeed and change nothing. */
function isAlreadyApplied(booking: Booking, { status, by }: Transition): boolean {
  if (status === 'accepted') {
    return ['accepted', 'in_progress', 'completed'].includes(booking.status);
  }
  if (status === 'cancelled') return booking.status === status && booking.outcome?.by === by;
  return booking.status === status;
}
