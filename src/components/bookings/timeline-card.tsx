import { formatTimelineEvent } from '@loupe/domain/bookings/format';
import type { BookingDetail } from '@loupe/domain/bookings/schemas';
import { formatDayAndTime } from '@loupe/domain/time/format';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/card';
import { Heading } from '@/components/ui/heading';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { colors, radii, spacing } from '@/constants/theme';
import { useToday } from '@/hooks/use-clock';

export function TimelineCard({ booking }: { booking: BookingDetail }) {
  const today = useToday();
  const reference = (
    <Text variant="small" color="secondaryText" selectable>
      Ref. {booking.reference}
    </Text>
  );
  return (
    <Card>
      <Heading title="Timeline" variant="subheading" trailing={reference} />
      <Column gap="md" role="list" aria-label="Timeline">
        {booking.timeline.map((event, index) => (
          <Row key={index} role="listitem" gap="md" align="flex-start">
            <Column style={styles.dot} />
            <Column fill>
              <Row wrap justify="space-between" style={styles.summary}>
                <Text>{formatTimelineEvent(event)}</Text>
                <Text variant="small" color="secondaryText">
                  {formatDayAndTime(event.at, today)}
                </Text>
              </Row>
              {event.reason ? (
                <Text variant="small" color="secondaryText">
                  {event.reason}
                </Text>
              ) : null}
            </Column>
          </Row>
        ))}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  dot: {
    width: spacing.sm,
    height: spacing.sm,
    marginTop: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
  summary: { rowGap: 0 },
});
