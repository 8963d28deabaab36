import { FINAL_STATUSES } from '@loupe/domain/bookings/lifecycle';
import type { BookingFilter } from '@loupe/domain/bookings/routes';

export const PAST_FILTERS = {
  all: { label: 'All', emptyTitle: 'No past visits', filter: { status: [...FINAL_STATUSES] } },
  due: {
    label: 'Prescription due',
    emptyTitle: 'No prescriptions due',
    filter: { prescription: 'due' },
  },
  completed: {
    label: 'Completed',
    emptyTitle: 'No completed visits',
    filter: { status: ['completed'] },
  },
  cancelled: {
    label: 'Cancelled',
    emptyTitle: 'No cancelled visits',
    filter: { status: ['cancelled'] },
  },
  no_show: { label: 'No-show', emptyTitle: 'No missed visits', filter: { status: ['no_show'] } },
  declined: {
    label: 'Declined',
    emptyTitle: 'No declined requests',
    filter: { status: ['declined'] },
  },
  expired: { label: 'Expired', emptyTitle: 'No expired requests', filter: { status: ['expired'] } },
} satisfies Record<string, { label: string; emptyTitle: string; filter: BookingFilter }>;

export type PastFilterName = keyof typeof PAST_FILTERS;

export const PAST_FILTER_NAMES = Object.keys(PAST_FILTERS) as PastFilterName[];
