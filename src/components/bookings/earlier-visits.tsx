import { formatEarlierVisit } from '@loupe/domain/bookings/format';
import type { BookingDetail, EarlierVisit } from '@loupe/domain/bookings/schemas';
import { formatDate } from '@loupe/domain/time/format';
import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { PhotoComparison } from '@/components/photos/photo-comparison';
import { Avatar } from '@/components/ui/avatar';
import { Card } from '@/components/ui/card';
import { Heading } from '@/components/ui/heading';
import { ListRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { TextButton } from '@/components/ui/text-button';
import { spacing } from '@/constants/theme';

const COLLAPSED_VISIT_COUNT = 3;

/** Renders nothing at a patient's first visit. */
export function EarlierVisits({ booking }: { booking: BookingDetail }) {
  const { earlierVisits, earlierVisitCount, photoUrls, slot } = booking;
  const [isExpanded, setIsExpanded] = useState(false);
  const [isComparing, setIsComparing] = useState(false);
  if (earlierVisits.length === 0) return null;

  const shownVisits = isExpanded ? earlierVisits : earlierVisits.slice(0, COLLAPSED_VISIT_COUNT);
  const hiddenCount = earlierVisits.length - shownVisits.length;
  const currentPhotos = photoUrls.map((url) => ({ url, date: slot.start }));
  const earlierPhotos = earlierVisits.flatMap((visit) =>
    visit.photoUrls.map((url) => ({ url, date: visit.start })),
  );
  const compareButton = currentPhotos.length > 0 && earlierPhotos.length > 0 && (
    <TextButton
      label="Compare photos"
      onPress={() => setIsComparing(true)}
      style={styles.compareButton}
    />
  );

  return (
    <Card style={styles.card}>
      <Heading title="Earlier visits" variant="subheading" trailing={compareButton} />
      {shownVisits.map((visit) => (
        <EarlierVisitRow key={visit.id} visit={visit} />
      ))}
      {hiddenCount > 0 && (
        <TextButton label={`Show ${hiddenCount} more`} onPress={() => setIsExpanded(true)} />
      )}
      {isExpanded && earlierVisitCount > earlierVisits.length && (
        <Text variant="small" color="secondaryText" style={styles.note}>
          Open the oldest of these to see the visits before it.
        </Text>
      )}
      {isComparing && (
        <PhotoComparison
          earlierPhotos={earlierPhotos}
          currentPhotos={currentPhotos}
          onClose={() => setIsComparing(false)}
        />
      )}
    </Card>
  );
}

function EarlierVisitRow({ visit }: { visit: EarlierVisit }) {
  const { id, start, privateNotes } = visit;
  return (
    <>
      <ListRow
        title={formatDate(start)}
        subtitle={formatEarlierVisit(visit)}
        maxSubtitleLines={3}
        leading={<Avatar icon="document-text-outline" />}
        onPress={() => router.push(`/bookings/${id}`)}
      />
      {privateNotes.trim() !== '' && (
        <View style={styles.note}>
          <Notice icon="lock-closed" title="Your notes" body={privateNotes.trim()} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingBottom: spacing.xs },
  compareButton: { marginVertical: -spacing.sm, zIndex: 1 },
  note: { paddingBottom: spacing.md },
});
