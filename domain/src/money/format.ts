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

function formatWithDecimals(amountMinor: number, currency: string, decimalCount: number): string {
  const amountMajor = Math.abs(amountMinor) / getMinorUnitsPerMajor(currency);
  return (amountMinor < 0 ? '−' : '') + getFormatter(currency, decimalCount).format(amountMajor);
}

/** "₹800.00": with every decimal, so that a column of amounts lines up. */
export function formatExactMoney(amountMinor: number, currency: string): string {
  return formatWithDecimals(amountMinor, currency, getDecimalCount(currency));
}

/** "₹800", "₹1,129.50" or "−₹20,000". */
export function formatMoney(amountMinor: number, currency: string): string {
  const isWhole = amountMinor % getMinorUnitsPerMajor(currency) === 0;
  // Three decimals always show, because "KWD 1,500" would be misread as 1.500.
  return isWhole && getDecimalCount(currency) < 3
    ? formatWithDecimals(amountMinor, currency, 0)
    : formatExactMoney(amountMinor, currency);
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
  return formatWithDecimals(0, currency, 0).replace(/[\d\s]/g, '');
}
