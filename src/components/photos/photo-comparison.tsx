import { formatDate } from '@loupe/domain/time/format';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { Column } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';

import { PhotoModal } from './photo-modal';
import { PhotoPager } from './photo-pager';

/** `date` is that of the visit to which the photo was attached. */
type DatedPhoto = { url: string; date: string };

type PhotoComparisonProps = {
  earlierPhotos: DatedPhoto[];
  currentPhotos: DatedPhoto[];
  onClose: () => void;
};

/** An earlier photo beside one from this visit. Each side zooms and swipes by itself. */
export function PhotoComparison({ earlierPhotos, currentPhotos, onClose }: PhotoComparisonProps) {
  // On an upright phone, stacked photos are larger than photos in two columns.
  const [isStacked, setIsStacked] = useState(true);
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
        <ComparisonPane title="Earlier" photos={earlierPhotos} />
        <ComparisonPane title="This visit" photos={currentPhotos} />
      </Column>
    </PhotoModal>
  );
}

function ComparisonPane({ title, photos }: { title: string; photos: DatedPhoto[] }) {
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
      <PhotoPager urls={photos.map(({ url }) => url)} onIndexChange={setIndex} />
    </Column>
  );
}

const styles = StyleSheet.create({
  sideBySide: { flexDirection: 'row' },
});
