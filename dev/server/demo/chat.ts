import type { Context } from '@loupe/server/context';

import type { SeedStep } from './seed';

export function createChatSteps(context: Context, practitionerId: string, now: number): SeedStep[] {
  void [context, practitionerId, now];
  return [];
}
