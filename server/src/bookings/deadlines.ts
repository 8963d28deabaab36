import { getDeadline } from '@loupe/domain/bookings/lifecycle';

import type { Context } from '../context';
import { getBooking } from './queries';
import { applyTransition } from './transitions';

// Bounds the event loop stall of one sweep. The next sweep continues a larger backlog.
const MAX_BATCH_SIZE = 200;

export function applyDueDeadlines(context: Context): void {
  const dueRows = context.db.getRows<{ id: string }>(
    'SELECT id FROM bookings WHERE deadlineAt <= :now ORDER BY deadlineAt LIMIT :limit',
    { now: context.getNow(), limit: MAX_BATCH_SIZE },
  );
  context.db.runTransaction(() => {
    for (const { id } of dueRows) {
      const deadline = getDeadline(getBooking(context, { role: 'system' }, id));
      if (deadline) applyTransition(context, id, { status: deadline.status, by: 'system' });
    }
  });
}
