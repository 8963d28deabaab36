export const BASIS_POINTS_PER_WHOLE = 10_000;

/** The commission on `feeMinor` as a positive amount, rounded half up in integer arithmetic. */
export function calculateCommission(feeMinor: number, commissionBps: number): number {
  const scaled = feeMinor * commissionBps + BASIS_POINTS_PER_WHOLE / 2;
  return (scaled - (scaled % BASIS_POINTS_PER_WHOLE)) / BASIS_POINTS_PER_WHOLE;
}

/** "15%" or "17.5%". */
export function formatCommissionRate(commissionBps: number): string {
  return `${commissionBps / 100}%`;
}
