import type { Withdrawal, WithdrawalStatus } from '@loupe/domain/wallet/schemas';

import type { TagProps } from '@/components/ui/tag';

/** Shown for an amount that has not loaded, which must never read as zero. */
export const AMOUNT_PLACEHOLDER = '–';

const STATUS_TAGS: Record<WithdrawalStatus, TagProps> = {
  requested: { label: 'Requested', tone: 'caution' },
  processing: { label: 'Processing', tone: 'caution' },
  paid: { label: 'Paid', tone: 'good' },
  failed: { label: 'Failed', tone: 'bad' },
};

export function getWithdrawalTag({ status }: Withdrawal): TagProps {
  return STATUS_TAGS[status];
}

/** "••4821". */
export function formatMaskedNumber({ accountLast4 }: { accountLast4: string | null }): string {
  return `••${accountLast4}`;
}

export function formatVerification(isVerified: boolean): string {
  return isVerified ? 'Verified' : 'Not yet verified';
}
