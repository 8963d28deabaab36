import { z } from 'zod';

import { dateSchema, idSchema, instantSchema } from '../api/fields';
import { MINUTES_PER_DAY } from '../time/durations';

const MAX_RULE_COUNT = 200;
const MAX_OVERRIDE_COUNT = 1000;

/** Slots are offered for this many calendar days, today included. */
export const HORIZON_DAY_COUNT = 30;

const minuteOfDaySchema = z.int('Enter a time of day.').min(0).max(MINUTES_PER_DAY);

export const minuteRangeSchema = z
  .object({
    startMin: minuteOfDaySchema,
    endMin: minuteOfDaySchema,
  })
  .refine(({ startMin, endMin }) => startMin < endMin, {
    path: ['endMin'],
    error: 'The end must be after the start.',
  });
export type MinuteRange = z.infer<typeof minuteRangeSchema>;

/** `weekday` 0 is Sunday. */
const ruleInputSchema = minuteRangeSchema.safeExtend({ weekday: z.int().min(0).max(6) });
export type RuleInput = z.infer<typeof ruleInputSchema>;

const overrideInputSchema = minuteRangeSchema.safeExtend({
  date: dateSchema,
  kind: z.enum(['block', 'add']),
});
export type OverrideInput = z.infer<typeof overrideInputSchema>;

const scheduleSchema = z.object({
  rules: z.array(ruleInputSchema).max(MAX_RULE_COUNT, `Use at most ${MAX_RULE_COUNT} ranges.`),
  overrides: z
    .array(overrideInputSchema)
    .max(MAX_OVERRIDE_COUNT, `Use at most ${MAX_OVERRIDE_COUNT} date changes.`),
});
export type Schedule = z.infer<typeof scheduleSchema>;

export const scheduleUpdateSchema = scheduleSchema.extend({
  /** The `revision` that the edit builds on. If it is given, a stale one is refused. */
  baseRevision: z.int().optional(),
});
export type ScheduleUpdate = z.infer<typeof scheduleUpdateSchema>;

export const slotSchema = z.object({
  id: idSchema,
  practitionerId: idSchema,
  start: instantSchema,
  end: instantSchema,
  /** `held` is requested and `booked` is accepted. */
  state: z.enum(['open', 'held', 'booked', 'blocked']),
});
export type Slot = z.infer<typeof slotSchema>;

export const availabilityQuerySchema = z.object({
  dayCount: z.coerce
    .number<number>()
    .int()
    .min(1)
    .max(HORIZON_DAY_COUNT)
    .default(HORIZON_DAY_COUNT),
});

const warningSchema = slotSchema.pick({ start: true, end: true, state: true }).extend({
  bookingId: idSchema,
  slotId: idSchema,
  patientName: z.string(),
  message: z.string(),
});
export type ScheduleWarning = z.infer<typeof warningSchema>;

const ownedFields = { id: idSchema, practitionerId: idSchema };

export const availabilitySchema = z.object({
  rules: z.array(ruleInputSchema.safeExtend(ownedFields)),
  overrides: z.array(overrideInputSchema.safeExtend(ownedFields)),
  /** Increases with every change to the rules or overrides. */
  revision: z.int(),
  /** The dates for which slots were generated, starting with today. */
  dates: z.array(dateSchema),
  /** The open and blocked slots of `dates`, and every held or booked one that has not ended. */
  slots: z.array(slotSchema),
  /** One for each held or booked slot that the schedule no longer covers. */
  warnings: z.array(warningSchema),
});
export type Availability = z.infer<typeof availabilitySchema>;
