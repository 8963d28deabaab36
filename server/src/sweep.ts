import { SECOND_MS } from '@loupe/domain/time/durations';

import { deleteExpiredSessions } from './auth/sessions';
import { deleteExpiredCodes } from './auth/sign-in-codes';
import { applyDueDeadlines } from './bookings/deadlines';
import { sweepCalls } from './calls/presence';
import type { Context } from './context';
import { deleteUnreferencedFiles } from './files/references';

const SWEEP_INTERVAL_MS = 2 * SECOND_MS;

/** A job whose work grows with the platform is a generator that yields after each batch. */
const jobs: ((context: Context) => Iterable<void> | void)[] = [
  applyDueDeadlines,
  sweepCalls,
  deleteExpiredCodes,
  deleteExpiredSessions,
  deleteUnreferencedFiles,
  ({ outboxWorker }) => outboxWorker.deliverDueMessages(),
];

/** Each step runs one batch. One job's failure does not stop the others. */
function* createSweepSteps(context: Context): Generator<void> {
  for (const job of jobs) {
    try {
      yield* job(context) ?? [];
    } catch (error) {
      context.logger.error({ err: error }, 'sweep job failed');
    }
  }
}

/** Does everything that has become due, without a pause. */
export function runSweep(context: Context): void {
  Array.from(createSweepSteps(context));
}

/** Sweeps now and then periodically. Returns the function that stops it. */
export function startSweep(context: Context): () => void {
  runSweep(context);
  let steps = createSweepSteps(context);
  let timer = setTimeout(runNextStep, SWEEP_INTERVAL_MS);

  // Waiting requests are served between two steps.
  function runNextStep(): void {
    const { done } = steps.next();
    if (done) steps = createSweepSteps(context);
    timer = setTimeout(runNextStep, done ? SWEEP_INTERVAL_MS : 0);
  }

  return () => clearTimeout(timer);
}
