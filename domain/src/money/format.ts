import { getDecimalCount, getMinorUnitsPerMajor } from './currency';

const formatters = new Map<string, Intl.NumberFormat>();

function getFormatter(currency: string, decimalCount: number): Intl.NumberFormat {
  const key = `${currency}:${decimalCount}`;
  const formatter =
    formatters.get(key) ??
    // Rupees are grouped in lakhs and crores.
    new Intl.NumberFormat(currency === 'INR' ? 'en-IN' : 'en-US', {
      style: 'currency',
      currency,
      minimumFractionDigits: decimalCount,
      maximumFractionDigits: decimalCount,
    });
  formatters.set(key, formatter);
  return formatter;
}

/** "₹800", "₹1,129.50" or "−₹20,000". A whole amount has no decimals. */
export function formatMoney(amountMinor: number, currency: string): string {
  const amountMajor = Math.abs(amountMinor) / getMinorUnitsPerMajor(currency);
  const decimalCount = Number.isInteger(amountMajor) ? 0 : getDecimalCount(currency);
  return (amountMinor < 0 ? '−' : '') + getFormatter(currency, decimalCount).format(amountMajor);
}

/** "+₹680" or "−₹20,000". */
export function formatSignedMoney(amountMinor: number, currency: string): string {
  return (amountMinor > 0 ? '+' : '') + formatMoney(amountMinor, currency);
}

/** "600.00" or "-1.500": ungrouped and with every decimal, which a spreadsheet reads as a number. */
export function formatDecimal(amountMinor: number, currency: string): string {
  const decimalCount = getDecimalCount(currency);
  if (decimalCount === 0) return String(amountMinor);
  const digits = String(Math.abs(amountMinor)).padStart(decimalCount + 1, '0');
  const sign = amountMinor < 0 ? '-' : '';
  return `${sign}${digits.slice(0, -decimalCount)}.${digits.slice(-decimalCount)}`;
}

/** "800" or "1129.50": the text of an amount field, which `parseMoney` reads back exactly. */
export function formatAmountInput(amountMinor: number, currency: string): string {
  return formatDecimal(amountMinor, currency).replace(/\.0+$/, '');
}

/** "₹", or the ISO code of a currency that has no symbol in English. */
export function getCurrencySymbol(currency: string): string {
  // `formatToParts` is missing from Hermes on iOS.
  return formatMoney(0, currency).replace(/[\d\s]/g, '');
}
