import { getErrorMessage, hasErrorCode } from '@/api/errors';
import { EmptyState } from '@/components/ui/empty-state';
import { QueryFallback, type QueryFallbackProps } from '@/components/ui/query-view';
import { ScrollBody } from '@/components/ui/scroll-body';
import { StackScreen } from '@/components/ui/stack-screen';

type FallbackScreenProps = QueryFallbackProps & { title: string };

/** A whole screen for the loading, error, offline or locked state of `query`. */
export function FallbackScreen({ title, query, skeleton }: FallbackScreenProps) {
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
          <QueryFallback query={query} skeleton={skeleton} />
        )}
      </ScrollBody>
    </StackScreen>
  );
}

/** Whether the server refused the booking under `checkOpenBooking`. A cached copy must not show then. */
export function isVisitLocked({ error }: { error: unknown }): boolean {
  return hasErrorCode(error, 'not_approved');
}
