import { FINAL_STATUSES } from '@loupe/domain/bookings/lifecycle';
import type { BookingFilter } from '@loupe/domain/bookings/routes';

export const PAST_FILTERS = {
  all: { label: 'All', filter: { status: [...FINAL_STATUSES] } },
  due: { label: 'Prescription due', filter: { prescription: 'due' } },
  completed: { label: 'Completed', filter: { status: ['completed'] } },
  cancelled: { label: 'Cancelled', filter: { status: ['cancelled'] } },
  no_show: { label: 'No-show', filter: { status: ['no_show'] } },
  declined: { label: 'Declined', filter: { status: ['declined'] } },
  expired: { label: 'Expired', filter: { status: ['expired'] } },
} satisfies Record<string, { label: string; filter: BookingFilter }>;

export type PastFilterName = keyof typeof PAST_FILTERS;

export const PAST_FILTER_NAMES = Object.keys(PAST_FILTERS) as PastFilterName[];
