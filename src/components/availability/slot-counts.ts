import { type Slot, slotSchema } from '@loupe/domain/availability/schemas';

export function countSlots(slots: Slot[], state: Slot['state']): number {
  return slots.filter((slot) => slot.state === state).length;
}

/** "12 open, 3 booked". */
export function summarizeSlots(slots: Slot[]): string {
  if (slots.length === 0) return 'No slots';
  return slotSchema.shape.state.options
    .filter((state) => countSlots(slots, state) > 0)
    .map((state) => `${countSlots(slots, state)} ${state}`)
    .join(', ');
}
