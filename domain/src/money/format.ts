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
