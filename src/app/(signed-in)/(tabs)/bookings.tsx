import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { BookingList } from '@/components/bookings/booking-list';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { TabScreen } from '@/components/ui/tab-screen';
import { spacing } from '@/constants/theme';
import type { BookingSegment } from '@/data/bookings';

export default function BookingsRoute() {
  const [segment, setSegment] = useState<BookingSegment>('requests');
  return (
    <TabScreen title="Bookings">
      <View style={styles.segments}>
        <SegmentedControl
          segments={[
            { value: 'requests', label: 'Requests' },
            { value: 'upcoming', label: 'Upcoming' },
            { value: 'past', label: 'Past' },
          ]}
          value={segment}
          onChange={setSegment}
        />
      </View>
      <BookingList key={segment} segment={segment} />
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  segments: { paddingBottom: spacing.sm, paddingHorizontal: spacing.gutter },
});
