import { formatCount } from '@loupe/domain/text/plural';
import { SECOND_MS } from '@loupe/domain/time/durations';

import { Notice } from '@/components/ui/notice';
import { PinnedSection } from '@/components/ui/pinned-section';
import { useAcceptingIds } from '@/data/bookings/actions';
import { useDebouncedValue } from '@/hooks/use-debounced-value';

/** An accepted card leaves at once, so on a slow connection the list looks answered before it is. */
export function AcceptingNotice() {
  const acceptingCount = useAcceptingIds().length;
  const isSlow = useDebouncedValue(acceptingCount > 0, SECOND_MS);
  if (acceptingCount === 0 || !isSlow) return null;
  return (
    <PinnedSection>
      <Notice
        tone="caution"
        title={`Still accepting ${formatCount(acceptingCount, 'request')}…`}
        body="Your connection is slow. Keep Loupe open."
      />
    </PinnedSection>
  );
}
