import { SECOND_MS } from '@loupe/domain/time/durations';

import { deleteExpiredSessions } from './auth/sessions';
import { deleteExpiredCodes } from './auth/sign-in-codes';
import { applyDueDeadlines } from './bookings/deadlines';
import { sweepCalls } from './calls/presence';
import type { Context } from './context';
import { deleteUnreferencedFiles } from './files/cleanup';

const SWEEP_INTERVAL_MS = 2 * SECOND_MS;

const jobs: ((context: Context) => void)[] = [
  applyDueDeadlines,
  sweepCalls,
  deleteExpiredCodes,
  deleteExpiredSessions,
  deleteUnreferencedFiles,
  ({ outboxWorker }) => outboxWorker.deliverDueMessages(),
];

/** Does everything that has become due. One job's failure does not stop the others. */
export function runSweep(context: Context): void {
  for (const job of jobs) {
    try {
      job(context);
    } catch (error) {
      context.logger.error({ err: error }, 'sweep job failed');
    }
  }
}

/** Sweeps now and then periodically. Returns the function that stops it. */
export function startSweep(context: Context): () => void {
  runSweep(context);
  const timer = setInterval(() => runSweep(context), SWEEP_INTERVAL_MS);
  return () => clearInterval(timer);
}
