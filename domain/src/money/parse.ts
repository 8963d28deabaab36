import { z } from 'zod';

import { normalizeDigits } from '../text/digits';
import { getDecimalCount } from './currency';
import { formatMoney, getCurrencySymbol } from './format';

export const MAX_AMOUNT_MINOR = 1_000_000_000_000;
const MAX_TEXT_LENGTH = 40;

const RUPEE_LABELS = ['rs', 'rs.', 'rupees', 'रु', 'रु.', 'रू', '/-'];
// A label, the number and a label. A dot belongs to the first label only if it ends an abbreviation.
const AMOUNT_PARTS = /^([\p{L}\p{M}]+\. ?|[^\d.,]*)([.,]?\d(?:[\d.,' ]*\d)?[.,]?)(\D*)$/u;
// Groups of thousands (1,000,000), or of lakhs and crores (10,00,000).
const GROUPED_INTEGER = /^[1-9]\d{0,2}([.,' ])\d{3}(\1\d{3})*$|^[1-9]\d?([, ])(\d\d\3)+\d{3}$/;

type ParsedMoney =
  { amountMinor: number; error?: undefined } | { amountMinor?: undefined; error: string };

/** Reads an amount as people type it. It never rounds, and never guesses between two readings. */
export function parseMoney(text: string, currency: string): ParsedMoney {
  const normalizedText = normalizeAmountText(text);
  if (normalizedText === '') return { error: 'Enter an amount.' };
  if (/^\D*[-−–(]/.test(normalizedText)) return { error: 'Enter an amount above zero.' };

  const parts = normalizedText.length <= MAX_TEXT_LENGTH && AMOUNT_PARTS.exec(normalizedText);
  const [, prefix = '', number = '', suffix = ''] = parts || [];
  if (!parts || ![prefix, suffix].every((label) => isCurrencyLabel(label.trim(), currency))) {
    return { error: `Enter the amount in ${currency}, in digits, like 1500.` };
  }
  return parseNumber(number, currency);
}

/** A form field whose input is typed text and whose output is minor units. */
export function createAmountInputSchema(currency: string) {
  return z.string().transform((text, context) => {
    const { amountMinor, error } = parseMoney(text, currency);
    if (error === undefined) return amountMinor;
    context.addIssue({ code: 'custom', message: error });
    return z.NEVER;
  });
}

function normalizeAmountText(text: string): string {
  return normalizeDigits(text.normalize('NFKC'))
    .toLowerCase()
    .replace(/٫/g, '.')
    .replace(/[٬’]/g, "'")
    .replace(/\s+/g, ' ')
    .trim();
}

function isCurrencyLabel(label: string, currency: string): boolean {
  const symbol = getCurrencySymbol(currency).toLowerCase();
  // "CA$" is typed as "$" where it is the local currency.
  const localSymbol = symbol.replace(/[a-z]/g, '');
  return (
    ['', currency.toLowerCase(), symbol, localSymbol].includes(label) ||
    (currency === 'INR' && RUPEE_LABELS.includes(label))
  );
}

function parseNumber(number: string, currency: string): ParsedMoney {
  const [, integer = number, mark, fraction = ''] = /^(.*)([.,])(\d*)$/.exec(number) ?? [];

  if (GROUPED_INTEGER.test(number)) {
    // One mark before three digits can group thousands or start a fraction. It is accepted only
    // where it matches how the app writes the currency: "₹1,500" and "KWD 1.500".
    const hasOneMark = /^\d+$/.test(integer);
    const hasThreeDecimals = getDecimalCount(currency) === 3;
    const isGrouping = !hasOneMark || (mark === ',' && !hasThreeDecimals);
    if (isGrouping) return toMinorUnits(number, '', currency);
    if (mark === '.' && hasThreeDecimals) return toMinorUnits(integer, fraction, currency);
    return {
      error: `“${number}” could mean thousands or decimals. Leave out the thousands separator, and use ${describeDecimals(currency)}.`,
    };
  }

  const isIntegerValid = /^\d*$/.test(integer) || GROUPED_INTEGER.test(integer);
  const isMarkRepeated = mark !== undefined && integer.includes(mark);
  // "1500,000" is more likely a misplaced group than a fraction with trailing zeros.
  const isCommaMisplaced = mark === ',' && fraction.length > Math.max(2, getDecimalCount(currency));
  if (!isIntegerValid || isMarkRepeated || isCommaMisplaced) {
    return { error: 'Check the commas, dots and spaces, or leave them out.' };
  }
  return toMinorUnits(integer, fraction, currency);
}

function toMinorUnits(integer: string, fraction: string, currency: string): ParsedMoney {
  const decimalCount = getDecimalCount(currency);
  const significantFraction = fraction.replace(/0+$/, '');
  if (significantFraction.length > decimalCount) {
    return { error: `Use ${describeDecimals(currency)}.` };
  }
  const digits = integer.replace(/\D/g, '') + significantFraction.padEnd(decimalCount, '0');
  const amountMinor = Number(digits);
  if (amountMinor > MAX_AMOUNT_MINOR) {
    return { error: `Enter at most ${formatMoney(MAX_AMOUNT_MINOR, currency)}.` };
  }
  return { amountMinor };
}

function describeDecimals(currency: string): string {
  const decimalCount = getDecimalCount(currency);
  return decimalCount === 0 ? 'no decimals' : `at most ${decimalCount} decimals, after a dot`;
}
