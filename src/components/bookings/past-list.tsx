import { FOLLOW_UP_PERIOD_MS } from '@loupe/domain/bookings/lifecycle';
import { MAX_SEARCH_LENGTH } from '@loupe/domain/bookings/routes';
import type { Booking } from '@loupe/domain/bookings/schemas';
import { formatDuration } from '@loupe/domain/time/format';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/chip';
import { ChipScroller } from '@/components/ui/chip-scroller';
import { EmptyState } from '@/components/ui/empty-state';
import { Notice } from '@/components/ui/notice';
import { PagedList } from '@/components/ui/paged-list';
import { PinnedSection } from '@/components/ui/pinned-section';
import { SearchField } from '@/components/ui/search-field';
import { spacing } from '@/constants/theme';
import { useBookingCounts, usePastBookings } from '@/data/bookings/queries';
import { useProfile } from '@/data/profile';
import { useDebouncedValue } from '@/hooks/use-debounced-value';

import { BookingCard } from './booking-card';
import { PAST_FILTER_NAMES, PAST_FILTERS, type PastFilterName } from './past-filters';

const SEARCH_DELAY_MS = 250;

type PastListProps = {
  isSearching: boolean;
  filterName: PastFilterName;
  onFilterChange: (filterName: PastFilterName) => void;
};

export function PastList({ isSearching, filterName, onFilterChange }: PastListProps) {
  const dueCount = useBookingCounts()?.prescriptionDueCount ?? 0;
  const [searchText, setSearchText] = useState('');
  const searchQuery = useDebouncedValue(
    isSearching ? searchText.trim().slice(0, MAX_SEARCH_LENGTH) : '',
    SEARCH_DELAY_MS,
  );

  return (
    <>
      {isSearching && (
        <PinnedSection>
          <SearchField
            label="Search by name, concern or diagnosis"
            value={searchText}
            onChangeText={setSearchText}
            maxLength={MAX_SEARCH_LENGTH}
            autoFocus
          />
        </PinnedSection>
      )}
      <PinnedSection>
        <ChipScroller role="radiogroup" aria-label="Outcome">
          {PAST_FILTER_NAMES.map((name) => {
            const { label } = PAST_FILTERS[name];
            return (
              <Chip
                key={name}
                label={name === 'due' && dueCount > 0 ? `${label} · ${dueCount}` : label}
                isSelected={name === filterName}
                onPress={() => onFilterChange(name)}
              />
            );
          })}
        </ChipScroller>
      </PinnedSection>
      {/* The key starts each new result at the top. */}
      <PastResults
        key={`${filterName}:${searchQuery}`}
        filterName={filterName}
        searchQuery={searchQuery}
      />
    </>
  );
}

type PastResultsProps = { filterName: PastFilterName; searchQuery: string };

function PastResults({ filterName, searchQuery }: PastResultsProps) {
  const { status } = useProfile();
  const { filter, emptyTitle } = PAST_FILTERS[filterName];
  const query = usePastBookings(
    useMemo(() => ({ ...filter, q: searchQuery }), [filter, searchQuery]),
  );
  const emptyState = searchQuery ? (
    <EmptyState
      icon="search"
      title="No matching visits"
      message="Try other words or another filter."
    />
  ) : (
    <EmptyState
      icon="time-outline"
      title={emptyTitle}
      message={
        filterName === 'due'
          ? 'A completed visit stays here until you share its prescription.'
          : 'A booking moves here when it ends, with what happened and why.'
      }
    />
  );
  return (
    <PagedList
      query={query}
      data={query.data}
      renderItem={renderBooking}
      emptyState={emptyState}
      ListHeaderComponent={status === 'approved' ? null : LimitedHistoryNotice}
      keyboardDismissMode="on-drag"
    />
  );
}

function LimitedHistoryNotice() {
  return (
    <View style={styles.notice}>
      <Notice
        icon="lock-closed"
        title={`Showing the last ${formatDuration(FOLLOW_UP_PERIOD_MS)} only`}
        body="Older visits are kept, and return when your profile is live."
      />
    </View>
  );
}

// FlashList renders every mounted row again when `renderItem` changes.
function renderBooking({ item }: { item: Booking }) {
  return <BookingCard booking={item} />;
}

const styles = StyleSheet.create({
  notice: { paddingBottom: spacing.md },
});
