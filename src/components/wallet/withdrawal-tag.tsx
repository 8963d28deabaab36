import type { WithdrawalStatus } from '@loupe/domain/wallet/schemas';

import { Tag, type TagProps } from '@/components/ui/tag';

const STATUS_TAGS: Record<WithdrawalStatus, TagProps> = {
  requested: { label: 'Requested', tone: 'caution' },
  processing: { label: 'Processing', tone: 'caution' },
  paid: { label: 'Paid', tone: 'good' },
  failed: { label: 'Failed', tone: 'bad' },
};

export function WithdrawalTag({ status }: { status: WithdrawalStatus }) {
  return <Tag {...STATUS_TAGS[status]} />;
}
