import { FOLLOW_UP_PERIOD_MS } from '@loupe/domain/bookings/lifecycle';
import { formatDuration } from '@loupe/domain/time/format';

/** Shown before any change that moves an approved profile back to pending. */
export const REVIEW_WARNING =
  "Your profile will go back to review. Until it is approved again, patients can't book you, " +
  "and you can't accept requests, withdraw or open visits that ended over " +
  `${formatDuration(FOLLOW_UP_PERIOD_MS)} ago. Visits that you accepted still stand.`;
