// A reference model of one wallet. It imports nothing from the product, and recomputes each balance
// from its visits and withdrawals where the server keeps a ledger.
const HOLD_MS = 48 * 3_600_000;
const KOLKATA_OFFSET_MS = 5.5 * 3_600_000;
const MIN_WITHDRAWAL_MINOR = 50_000;

type PayoutStatus = 'processing' | 'paid' | 'failed';
type Visit = { id: string; netMinor: number; releaseAt: number; isRefunded: boolean };
type Withdrawal = { id: string; amountMinor: number; status: 'requested' | PayoutStatus };

function sumAmounts(amounts: number[]): number {
  return amounts.reduce((sum, amount) => sum + amount, 0);
}

export class WalletModel {
  readonly visits: Visit[] = [];
  readonly withdrawals: Withdrawal[] = [];
  /** The total balance at the end of each month in which it was changed, earliest first. */
  readonly closingBalances = new Map<string, number>();

  constructor(private readonly getNow: () => number) {}

  getBalances() {
    const unrefundedVisits = this.visits.filter(({ isRefunded }) => !isRefunded);
    const pendingVisits = unrefundedVisits.filter(({ releaseAt }) => releaseAt > this.getNow());
    const debits = this.withdrawals.filter(({ status }) => status !== 'failed');
    const lifetimeMinor = sumAmounts(unrefundedVisits.map(({ netMinor }) => netMinor));
    const pendingMinor = sumAmounts(pendingVisits.map(({ netMinor }) => netMinor));
    const withdrawnMinor = sumAmounts(debits.map(({ amountMinor }) => amountMinor));
    const availableMinor = lifetimeMinor - pendingMinor - withdrawnMinor;
    return { availableMinor, pendingMinor, lifetimeMinor };
  }

  canWithdraw(amountMinor: number): boolean {
    return (
      amountMinor >= MIN_WITHDRAWAL_MINOR &&
      amountMinor <= this.getBalances().availableMinor &&
      this.withdrawals.every(({ status }) => status === 'paid' || status === 'failed')
    );
  }

  completeVisit(id: string, feeMinor: number, commissionBps: number): void {
    const commission = (BigInt(feeMinor) * BigInt(commissionBps) * 2n + 10_000n) / 20_000n;
    const netMinor = feeMinor - Number(commission);
    this.visits.push({ id, netMinor, releaseAt: this.getNow() + HOLD_MS, isRefunded: false });
    this.recordBalance();
  }

  refundVisit(visit: Visit): void {
    if (visit.isRefunded) return;
    visit.isRefunded = true;
    this.recordBalance();
  }

  addWithdrawal(id: string, amountMinor: number): void {
    this.withdrawals.push({ id, amountMinor, status: 'requested' });
    this.recordBalance();
  }

  applyPayoutResult(withdrawal: Withdrawal, status: PayoutStatus): void {
    if (status === 'processing' && withdrawal.status === 'requested') withdrawal.status = status;
    if (status === 'paid' && withdrawal.status === 'processing') withdrawal.status = status;
    if (status === 'failed' && withdrawal.status !== 'failed') {
      withdrawal.status = status;
      this.recordBalance();
    }
  }

  /** The clock's month, unless a later one has entries because the clock was set back. */
  getOpenMonth(): string {
    const clockMonth = new Date(this.getNow() + KOLKATA_OFFSET_MS).toISOString().slice(0, 7);
    return [clockMonth, ...this.closingBalances.keys()].sort().at(-1);
  }

  private recordBalance(): void {
    const { availableMinor, pendingMinor } = this.getBalances();
    this.closingBalances.set(this.getOpenMonth(), availableMinor + pendingMinor);
  }
}
