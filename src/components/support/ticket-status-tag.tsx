import type { TicketStatus } from '@loupe/domain/support/schemas';

import { Tag, type TagProps } from '@/components/ui/tag';

const STATUS_TAGS: Record<TicketStatus, TagProps> = {
  open: { label: 'Open', tone: 'caution' },
  answered: { label: 'Answered', tone: 'good' },
  closed: { label: 'Closed', tone: 'neutral' },
};

export function TicketStatusTag({ status }: { status: TicketStatus }) {
  return <Tag {...STATUS_TAGS[status]} />;
}
