import type { BookingDetail } from '@loupe/domain/bookings/schemas';
import { Fragment, type ReactNode } from 'react';

import type { SkeletonLayout } from '@/components/ui/skeleton';
import { useBooking } from '@/data/bookings/queries';

import { FallbackScreen, isVisitLocked } from './fallback-screen';

type BookingLoaderProps = {
  id: string;
  /** The screen's title until the booking has loaded. */
  title: string;
  skeleton?: SkeletonLayout;
  children: (booking: BookingDetail) => ReactNode;
};

export function BookingLoader({
  id,
  title,
  skeleton = ['text', 'text'],
  children,
}: BookingLoaderProps) {
  const query = useBooking(id);
  if (!query.data || isVisitLocked(query)) {
    return <FallbackScreen title={title} query={query} skeleton={skeleton} />;
  }
  // The key resets the screen's state when a link replaces its booking with another patient's.
  return <Fragment key={id}>{children(query.data)}</Fragment>;
}
