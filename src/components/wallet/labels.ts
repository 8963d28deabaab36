/** Shown for an amount that has not loaded, which must never read as zero. */
export const AMOUNT_PLACEHOLDER = '–';

/** "••4821". */
export function formatMaskedNumber({ accountLast4 }: { accountLast4: string | null }): string {
  return `••${accountLast4}`;
}

export function formatVerification(isVerified: boolean): string {
  return isVerified ? 'Verified' : 'Not yet verified';
}
