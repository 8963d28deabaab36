import fc from 'fast-check';

/** `{ startMin: 600, endMin: 670 }` for "10:00-11:10". */
export function createRange(text: string) {
  const [startHour, startMinute, endHour, endMinute] = text.split(/[:-]/).map(Number);
  return { startMin: startHour * 60 + startMinute, endMin: endHour * 60 + endMinute };
}

export const arbitraryRange = fc
  .uniqueArray(fc.integer({ min: 0, max: 1440 }), { minLength: 2, maxLength: 2 })
  .map((minutes) => ({ startMin: Math.min(...minutes), endMin: Math.max(...minutes) }));

/** `weekday` 0 is Sunday. */
export function createRule(weekday: number, rangeText: string) {
  return { weekday, ...createRange(rangeText) };
}
