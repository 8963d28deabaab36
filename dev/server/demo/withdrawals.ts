import type { Context } from '@loupe/server/context';

import type { SeedStep } from './seed';

export function createWithdrawalSteps(
  context: Context,
  practitionerId: string,
  now: number,
): SeedStep[] {
  void [context, practitionerId, now];
  return [];
}
