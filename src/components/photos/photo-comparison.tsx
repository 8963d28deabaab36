import { formatDate } from '@loupe/domain/time/format';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { PhotoPager } from '@/components/gestures/gesture-views';
import { IconButton } from '@/components/ui/icon-button';
import { Column } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';

import { PhotoModal } from './photo-modal';

/** `date` is that of the visit to which the photo was attached. */
type DatedPhoto = { url: string; date: string };

type PhotoComparisonProps = {
  earlierPhotos: DatedPhoto[];
  currentPhotos: DatedPhoto[];
  onClose: () => void;
};

/** An earlier photo beside one from this visit. Each side zooms and swipes by itself. */
export function PhotoComparison({ earlierPhotos, currentPhotos, onClose }: PhotoComparisonProps) {
  const [isStacked, setIsStacked] = useState(false);
  // Fitted to half of an upright phone, a photo would be too small to judge.
  const maxWidthRatio = isStacked ? 1 : 2;
  const layoutButton = (
    <IconButton
      icon={isStacked ? 'swap-horizontal' : 'swap-vertical'}
      label={isStacked ? 'Show side by side' : 'Show one above the other'}
      onPress={() => setIsStacked(!isStacked)}
    />
  );
  return (
    <PhotoModal title="Compare photos" actions={layoutButton} onClose={onClose}>
      <Column fill gap="xs" style={!isStacked && styles.sideBySide}>
        <ComparisonPane title="Earlier" photos={earlierPhotos} maxWidthRatio={maxWidthRatio} />
        <ComparisonPane title="This visit" photos={currentPhotos} maxWidthRatio={maxWidthRatio} />
      </Column>
      {!isStacked && (
        <Text variant="caption" color="inverseText" align="center" style={styles.hint}>
          Drag a photo to see its sides. Pinch to zoom.
        </Text>
      )}
    </PhotoModal>
  );
}

type ComparisonPaneProps = { title: string; photos: DatedPhoto[]; maxWidthRatio: number };

function ComparisonPane({ title, photos, maxWidthRatio }: ComparisonPaneProps) {
  const [index, setIndex] = useState(0);
  const photo = photos[index];
  return (
    <Column fill gap="sm" role="group" aria-label={title}>
      <Column>
        <Text variant="caption" color="inverseText" align="center">
          {title}
        </Text>
        <Text variant="subheading" color="inverseText" align="center">
          {photo && formatDate(photo.date)}
        </Text>
      </Column>
      <PhotoPager
        urls={photos.map(({ url }) => url)}
        maxWidthRatio={maxWidthRatio}
        onIndexChange={setIndex}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  sideBySide: { flexDirection: 'row' },
  hint: { paddingBottom: spacing.md, paddingHorizontal: spacing.gutter },
});
