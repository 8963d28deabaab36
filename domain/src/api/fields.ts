import { z } from 'zod';

export const idSchema = z.string().min(1).max(128);

/** ISO 8601. The server writes instants with the practitioner's UTC offset. */
export const instantSchema = z.iso.datetime({ offset: true });

export const dateSchema = z.iso
  .date({ error: 'Enter a real date, written like 2027-01-31.', abort: true })
  .regex(/^2[01]/, 'Enter a date from the year 2000 to 2199.');

export const monthSchema = z
  .string()
  .regex(/^2[01]\d\d-(0[1-9]|1[0-2])$/, 'Enter a month, written like 2027-01.');

/** The `url` that an upload replied with. It is relative to the server's address. */
export const fileUrlSchema = z.string().max(200);

export const emptyReplySchema = z.object({});

export function createTextSchema(maxLength: number, typeError?: string) {
  return z.string(typeError).trim().max(maxLength, `Use at most ${maxLength} characters.`);
}

export function createRequiredTextSchema(maxLength: number, missingMessage: string) {
  return createTextSchema(maxLength, missingMessage).min(1, missingMessage);
}

export const reasonBodySchema = z.object({
  reason: createRequiredTextSchema(500, 'Give a reason.'),
});

/** Parses a query value such as `accepted,in_progress` into distinct enum members. */
export function createCommaListSchema<Member extends string>(member: z.ZodType<Member, string>) {
  return z
    .string()
    .max(200)
    .transform((list) => [...new Set(list.split(',').map((item) => item.trim().toLowerCase()))])
    .pipe(z.array(member));
}
