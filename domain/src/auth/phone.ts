import { parsePhoneNumberFromString } from 'libphonenumber-js/min';

import { normalizeDigits } from '../text/digits';

/**
 * Returns the E.164 form of a typed number, or null if it is invalid. `callingCode` applies only
 * when `text` has no international prefix of its own.
 */
export function normalizePhone(text: string, callingCode = ''): string | null {
  const number = normalizeDigits(text.normalize('NFKC')).trim().replace(/^00/, '+');
  const prefix = `+${normalizeDigits(callingCode).replace(/\D/g, '').replace(/^0+/, '')}`;
  if (number.includes('+')) return parseInternationalNumber(number);
  if (prefix === '+') return null;

  // The national reading comes first: 9198765432 is a valid Indian number that starts with 91.
  const withRepeatedCode = `+${number}`.startsWith(prefix) ? `+${number}` : '';
  return (
    parseInternationalNumber(`${prefix} ${number}`) ?? parseInternationalNumber(withRepeatedCode)
  );
}

function parseInternationalNumber(text: string): string | null {
  const parsed = parsePhoneNumberFromString(text.replace(/[()]/g, ''), { extract: false });
  return parsed?.isValid() && !parsed.ext ? parsed.number : null;
}

/** "+91 98765 43210". */
export function formatPhone(phone: string): string {
  return parsePhoneNumberFromString(phone)?.formatInternational() ?? phone;
}
