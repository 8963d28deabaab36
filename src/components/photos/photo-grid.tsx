import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { PrivateImage } from '@/components/ui/private-image';
import { Touchable } from '@/components/ui/touchable';
import { colors, radii, spacing } from '@/constants/theme';

import { PhotoViewer } from './photo-viewer';

/** Thumbnails, three to a row, that open the viewer. */
export function PhotoGrid({ urls }: { urls: string[] }) {
  const [openIndex, setOpenIndex] = useState<number | null>(null);
  if (urls.length === 0) return null;
  return (
    <View style={styles.grid}>
      {urls.map((url, index) => (
        <View key={index} style={styles.cell}>
          <Touchable
            aria-label={`Open photo ${index + 1} of ${urls.length}`}
            onPress={() => setOpenIndex(index)}
            style={styles.thumbnail}
          >
            <Icon name="image-outline" size={24} color="secondaryText" />
            <PrivateImage
              url={url}
              size="thumbnail"
              label={`Photo ${index + 1}`}
              style={StyleSheet.absoluteFill}
            />
          </Touchable>
        </View>
      ))}
      {openIndex !== null && (
        <PhotoViewer urls={urls} initialIndex={openIndex} onClose={() => setOpenIndex(null)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { width: '33.33%', padding: spacing.xs },
  thumbnail: {
    aspectRatio: 1.2,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.field,
    backgroundColor: colors.divider,
  },
});
