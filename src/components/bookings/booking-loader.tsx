import type { BookingDetail } from '@loupe/domain/bookings/schemas';
import { type ComponentProps, Fragment, type ReactNode } from 'react';

import { getErrorMessage, hasErrorCode } from '@/api/errors';
import { EmptyState } from '@/components/ui/empty-state';
import { QueryFallback } from '@/components/ui/query-view';
import { ScrollBody } from '@/components/ui/scroll-body';
import { StackScreen } from '@/components/ui/stack-screen';
import { useBooking } from '@/data/bookings/queries';

type BookingLoaderProps = {
  id: string;
  /** The screen's title until the booking has loaded. */
  title: string;
  children: (booking: BookingDetail) => ReactNode;
};

export function BookingLoader({ id, title, children }: BookingLoaderProps) {
  const query = useBooking(id);
  if (!query.data || isVisitLocked(query)) return <FallbackScreen title={title} query={query} />;
  // The key resets the screen's state when a link replaces its booking with another patient's.
  return <Fragment key={id}>{children(query.data)}</Fragment>;
}

type FallbackScreenProps = ComponentProps<typeof QueryFallback> & { title: string };

/** A whole screen for the loading, error, offline or locked state of `query`. */
export function FallbackScreen({ title, query }: FallbackScreenProps) {
  return (
    <StackScreen title={title}>
      <ScrollBody>
        {isVisitLocked(query) ? (
          <EmptyState
            icon="lock-closed-outline"
            title="This visit is locked for now"
            message={`${getErrorMessage(query.error)} Nothing has been deleted.`}
          />
        ) : (
          <QueryFallback query={query} />
        )}
      </ScrollBody>
    </StackScreen>
  );
}

/** Whether the server refused the booking under `checkOpenBooking`. A cached copy must not show then. */
export function isVisitLocked({ error }: { error: unknown }): boolean {
  return hasErrorCode(error, 'not_approved');
}
