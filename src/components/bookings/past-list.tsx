import { MAX_SEARCH_LENGTH } from '@loupe/domain/bookings/routes';
import type { Booking } from '@loupe/domain/bookings/schemas';
import { useMemo, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/chip';
import { EmptyState } from '@/components/ui/empty-state';
import { Icon } from '@/components/ui/icon';
import { Notice } from '@/components/ui/notice';
import { PagedList } from '@/components/ui/paged-list';
import { Column, Row } from '@/components/ui/stack';
import { TextField } from '@/components/ui/text-field';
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
  const { status } = useProfile();
  const dueCount = useBookingCounts()?.prescriptionDueCount ?? 0;
  const [searchText, setSearchText] = useState('');
  const q = useDebouncedValue(
    isSearching ? searchText.trim().slice(0, MAX_SEARCH_LENGTH) : '',
    SEARCH_DELAY_MS,
  );

  return (
    <Column fill gap="sm">
      {isSearching && (
        <View style={styles.section}>
          <TextField
            label="Search by name, concern or diagnosis"
            leading={<Icon name="search" color="secondaryText" />}
            value={searchText}
            onChangeText={setSearchText}
            maxLength={MAX_SEARCH_LENGTH}
            autoFocus
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="search"
          />
        </View>
      )}
      <View>
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
        >
          <Row role="radiogroup" aria-label="Outcome" style={styles.section}>
            {PAST_FILTER_NAMES.map((name) => (
              <Chip
                key={name}
                label={
                  PAST_FILTERS[name].label +
                  (name === 'due' && dueCount > 0 ? ` · ${dueCount}` : '')
                }
                isSelected={name === filterName}
                onPress={() => onFilterChange(name)}
              />
            ))}
          </Row>
        </ScrollView>
      </View>
      {status !== 'approved' && (
        <View style={styles.section}>
          <Notice
            icon="lock-closed"
            title="Showing the last 7 days only"
            body="Older visits are kept, and return when your profile is live."
          />
        </View>
      )}
      {/* The key starts each new result at the top. */}
      <PastResults key={`${filterName}:${q}`} filterName={filterName} q={q} />
    </Column>
  );
}

function PastResults({ filterName, q }: { filterName: PastFilterName; q: string }) {
  const { filter, emptyTitle } = PAST_FILTERS[filterName];
  const query = usePastBookings(useMemo(() => ({ ...filter, q }), [filter, q]));
  const emptyState = q ? (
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
      keyboardDismissMode="on-drag"
    />
  );
}

// FlashList renders every mounted row again when `renderItem` changes.
function renderBooking({ item }: { item: Booking }) {
  return <BookingCard booking={item} />;
}

const styles = StyleSheet.create({
  section: { paddingHorizontal: spacing.gutter },
});
