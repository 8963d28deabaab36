import { router } from 'expo-router';
import { useState } from 'react';

import { IconButton } from '@/components/ui/icon-button';
import { PinnedSection } from '@/components/ui/pinned-section';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { TabScreen } from '@/components/ui/tab-screen';
import { useRequests } from '@/data/bookings/queries';

import type { PastFilterName } from './past-filters';
import { PastList } from './past-list';
import { RequestList } from './request-list';
import { UpcomingList } from './upcoming-list';

export const SEGMENTS = ['requests', 'upcoming', 'past'] as const;

type BookingsScreenProps = { segment: (typeof SEGMENTS)[number]; filterName: PastFilterName };

export function BookingsScreen({ segment, filterName }: BookingsScreenProps) {
  const { requestCount } = useRequests();
  const [isSearchOpen, setIsSearchOpen] = useState(false);
  const isSearching = isSearchOpen && segment === 'past';

  function showSegment(newSegment: typeof segment, withSearch = false) {
    setIsSearchOpen(withSearch);
    router.setParams({ segment: newSegment });
  }

  return (
    <TabScreen
      title="Bookings"
      actions={
        <IconButton
          icon={isSearching ? 'close' : 'search'}
          label={isSearching ? 'Close search' : 'Search past visits'}
          onPress={() => showSegment('past', !isSearching)}
        />
      }
    >
      <PinnedSection>
        <SegmentedControl
          segments={[
            {
              value: 'requests',
              label: requestCount > 0 ? `Requests · ${requestCount}` : 'Requests',
            },
            { value: 'upcoming', label: 'Upcoming' },
            { value: 'past', label: 'Past' },
          ]}
          value={segment}
          onChange={showSegment}
        />
      </PinnedSection>
      {segment === 'requests' && <RequestList />}
      {segment === 'upcoming' && <UpcomingList />}
      {segment === 'past' && (
        <PastList
          isSearching={isSearching}
          filterName={filterName}
          onFilterChange={(filter) => router.setParams({ filter })}
        />
      )}
    </TabScreen>
  );
}
