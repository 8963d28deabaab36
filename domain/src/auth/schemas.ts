import { z } from 'zod';

import { removeSeparators } from '../text/digits';
import { MINUTE_MS } from '../time/durations';
import { normalizePhone } from './phone';

export const CODE_LENGTH = 6;
export const RESEND_DELAY_SECONDS = 30;
export const ACCESS_TOKEN_LIFETIME_MS = 15 * MINUTE_MS;

const typedPhoneSchema = z.string().max(40, 'That number is too long.');

export const phoneSchema = typedPhoneSchema
  .transform((text) => normalizePhone(text))
  .pipe(z.string('Enter a valid mobile number with its country code, like +91 98765 43210.'));

/** The sign-in form, which takes the country code in a field of its own. */
export const phoneFormSchema = z
  .object({ callingCode: typedPhoneSchema, phone: typedPhoneSchema.min(1, 'Enter your number.') })
  .transform(({ callingCode, phone }) => ({ phone: normalizePhone(phone, callingCode) }))
  .pipe(z.object({ phone: z.string('Check the country code and the number of digits.') }));

export const codeSchema = z
  .string()
  .max(40)
  .transform(removeSeparators)
  .pipe(z.string().regex(/^\d{6}$/, 'Enter the six digits from the text message.'));

export const tokensSchema = z.object({ accessToken: z.string(), refreshToken: z.string() });
export type Tokens = z.infer<typeof tokensSchema>;
