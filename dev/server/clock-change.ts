import { toInstant } from '@loupe/domain/time/zone';
import type { Context } from '@loupe/server/context';
import { publishEvent } from '@loupe/server/socket/publish';
import { runSweep } from '@loupe/server/sweep';

/** Does at once what the next sweep and heartbeat would do after the clock has jumped. */
export function applyClockChange(context: Context): void {
  const practitioners = context.db.getRows<{ id: string; timeZone: string }>(
    'SELECT id, timeZone FROM practitioners',
  );
  for (const { id, timeZone } of practitioners) {
    const now = toInstant(context.getNow(), timeZone);
    publishEvent(context, { role: 'practitioner', id }, 'pong', { now });
  }
  runSweep(context);
}
