import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useAccount } from '@/data/account-context';
import type { ClockReading } from '@/data/server-clock';

/**
 * Derives a value from server time, such as a countdown's text or a rule's refusal. `selector` runs
 * every second, and the component renders again only when its result changes.
 */
export function useClock<Value>(selector: (clock: ClockReading) => Value): Value {
  return useStore(useAccount().clock.store, useShallow(selector));
}

export function useToday(): string {
  return useClock(({ today }) => today);
}
