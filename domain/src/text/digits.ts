const DECIMAL_DIGIT = /\p{Nd}/u;

function getDigitValue(digit: string): number {
  // Unicode encodes each script's digits as a contiguous run from 0 to 9.
  const codePoint = digit.codePointAt(0) ?? 0;
  let runStart = codePoint;
  while (DECIMAL_DIGIT.test(String.fromCodePoint(runStart - 1))) runStart -= 1;
  return (codePoint - runStart) % 10;
}

/** Converts digits of any script to ASCII, and drops the invisible marks that pasting adds. */
export function normalizeDigits(text: string): string {
  return text.replace(/\p{Cf}/gu, '').replace(/\p{Nd}/gu, (digit) => String(getDigitValue(digit)));
}

/** Normalizes a code or number that people type in groups, such as `004 217` or `0012-3456`. */
export function removeSeparators(text: string): string {
  return normalizeDigits(text).replace(/[\s\p{Pd}]/gu, '');
}
