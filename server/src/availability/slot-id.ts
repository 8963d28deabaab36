// Open slots are not stored, so a slot's id encodes its practitioner and its interval.
import type { Slot } from '@loupe/domain/availability/schemas';
import type { Interval } from '@loupe/domain/availability/slots';
import { MINUTE_MS } from '@loupe/domain/time/durations';
import { toInstant } from '@loupe/domain/time/zone';

export type SlotKey = Interval & { practitionerId: string };

export function buildSlotId(practitionerId: string, { startAt, endAt }: Interval): string {
  return `${practitionerId}_${startAt / MINUTE_MS}_${(endAt - startAt) / MINUTE_MS}`;
}

export function parseSlotId(slotId: string): SlotKey | null {
  const match = /^([\da-f-]{36})_(\d{8,9})_(\d{2})$/.exec(slotId);
  if (!match) return null;
  const [, practitionerId = '', epochMinute, lengthMinutes] = match;
  const startAt = Number(epochMinute) * MINUTE_MS;
  return { practitionerId, startAt, endAt: startAt + Number(lengthMinutes) * MINUTE_MS };
}

export function toSlot(key: SlotKey, state: Slot['state'], timeZone: string): Slot {
  const { practitionerId, startAt, endAt } = key;
  return {
    id: buildSlotId(practitionerId, key),
    practitionerId,
    start: toInstant(startAt, timeZone),
    end: toInstant(endAt, timeZone),
    state,
  };
}
