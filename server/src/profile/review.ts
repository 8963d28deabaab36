import { checkProfileComplete } from '@loupe/domain/profile/rules';
import type { Practitioner } from '@loupe/domain/profile/schemas';

import type { Context } from '../context';
import { assertAllowed, createConflictError } from '../http/refusals';
import { createNotification } from '../notifications/notifications';
import { getPractitioner } from './practitioners';

const DECISION_NOTIFICATIONS = {
  approved: {
    title: 'Your profile is live',
    body: 'Patients can book any hours that you open.',
    targetRoute: '/availability',
  },
  rejected: {
    title: 'Your profile needs changes',
    body: 'See what the reviewer asked for, then submit it again.',
    targetRoute: '/profile',
  },
  suspended: {
    title: 'Your account is suspended',
    body: 'Patients cannot book you. Visits that you already accepted still stand.',
    targetRoute: '/',
  },
};
type Decision = keyof typeof DECISION_NOTIFICATIONS;

export function approvePractitioner(context: Context, id: string, revision: number): Practitioner {
  return applyDecision(context, id, 'approved', null, (practitioner) => {
    if (practitioner.status !== 'suspended') assertPending(practitioner);
    if (practitioner.revision !== revision) {
      const message = 'The profile changed after you opened it. Review it again.';
      throw createConflictError('stale_revision', message);
    }
    assertAllowed(checkProfileComplete(practitioner));
  });
}

export function rejectPractitioner(context: Context, id: string, reason: string): Practitioner {
  return applyDecision(context, id, 'rejected', reason, assertPending);
}

export function suspendPractitioner(context: Context, id: string, reason: string): Practitioner {
  return applyDecision(context, id, 'suspended', reason);
}

function assertPending({ status }: Practitioner): void {
  if (status !== 'pending') {
    throw createConflictError('not_pending', 'That profile is not waiting for review.');
  }
}

function applyDecision(
  context: Context,
  id: string,
  status: Decision,
  reason: string | null,
  assertPrecondition?: (practitioner: Practitioner) => void,
): Practitioner {
  return context.db.runTransaction(() => {
    const practitioner = getPractitioner(context, id);
    if (practitioner.status === status) return practitioner;
    assertPrecondition?.(practitioner);
    context.db.runStatement(
      `UPDATE practitioners SET status = :status, statusReason = :reason,
         approvedRegistrationNo = IIF(:status = 'approved', registrationNo, approvedRegistrationNo)
       WHERE id = :id`,
      { id, status, reason },
    );
    createNotification(context, id, { type: 'account', ...DECISION_NOTIFICATIONS[status] });
    return getPractitioner(context, id);
  });
}
