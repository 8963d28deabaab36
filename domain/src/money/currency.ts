// ISO 4217 minor units. Intl's digits follow CLDR, which differs between platforms and versions,
// so the phone and the server could disagree about an amount by a factor of 100.
const ZERO_DECIMAL_CURRENCIES =
  'BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX VND VUV XAF XOF XPF'.split(' ');
const THREE_DECIMAL_CURRENCIES = 'BHD IQD JOD KWD LYD OMR TND'.split(' ');

export function getDecimalCount(currency: string): number {
  if (ZERO_DECIMAL_CURRENCIES.includes(currency)) return 0;
  return THREE_DECIMAL_CURRENCIES.includes(currency) ? 3 : 2;
}

export function getMinorUnitsPerMajor(currency: string): number {
  return 10 ** getDecimalCount(currency);
}
