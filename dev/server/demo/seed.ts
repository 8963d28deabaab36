import { DAY_MS } from '@loupe/domain/time/durations';
import type { Context } from '@loupe/server/context';

import { TEST_LOGINS } from '../../credentials';
import { createChatSteps } from './chat';
import { createInboxSteps } from './inbox';
import { createDemoPractitioner } from './practitioners';
import { createTemplateSteps } from './prescriptions';
import { HISTORY_DAYS, planVisits } from './visit-plan';
import { createVisitSteps } from './visit-steps';
import { createWithdrawalSteps } from './withdrawals';

/** One of the server's own operations, and the time at which it is replayed. */
export type SeedStep = { at: number; run: () => unknown };

/** Replays six months of a practice in time order, and leaves the clock where it found it. */
export async function seedDemoData(context: Context, setTime: (time: number) => void) {
  const now = context.getNow();
  setTime(now - (HISTORY_DAYS + 2) * DAY_MS);

  const [approvedLogin, ...otherLogins] = TEST_LOGINS;
  const id = await createDemoPractitioner(context, approvedLogin);
  const practitioner = { role: 'practitioner', id } as const;
  for (const login of otherLogins) await createDemoPractitioner(context, login);

  const visitSteps = await Promise.all(
    planVisits(now).map((visit) => createVisitSteps(context, practitioner, visit)),
  );
  const steps = [
    ...visitSteps.flat(),
    ...createWithdrawalSteps(context, id, now),
    ...createTemplateSteps(context, id, now),
    ...createChatSteps(context, id, now),
    ...createInboxSteps(context, id, now),
  ].sort((first, second) => first.at - second.at);
  for (const { at, run } of steps) {
    setTime(at);
    await run();
  }
  setTime(now);
}
