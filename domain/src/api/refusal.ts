import { z } from 'zod';

export const refusalSchema = z.object({
  /** Stable and machine-readable. Clients branch on `code`, never on `message`. */
  code: z.string(),
  /** Fit to show to the user. */
  message: z.string(),
  /** A message for each invalid field, keyed by its dotted path. */
  fields: z.record(z.string(), z.string()).optional(),
});

/**
 * Why an action is not allowed. A `check…` function returns one, or null when the action is
 * allowed: the server replies with it, and the app shows it beside the disabled control.
 */
export type Refusal = z.infer<typeof refusalSchema>;

export function createFieldRefusal(code: string, field: string, message: string): Refusal {
  return { code, message, fields: { [field]: message } };
}
