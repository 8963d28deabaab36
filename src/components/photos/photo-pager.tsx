import { useCallback, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Gallery, type GalleryRefType, type Size } from 'react-native-zoom-toolkit';

import { IconButton } from '@/components/ui/icon-button';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { sizes, spacing } from '@/constants/theme';

import { FullPhoto } from './full-photo';

// The current photo and one on each side, because each holds a full-resolution bitmap.
const MOUNTED_PHOTO_COUNT = 3;

type PhotoPagerProps = {
  urls: string[];
  initialIndex?: number;
  /** How many times wider than the pager a photo may be drawn. Dragging reveals the rest. */
  maxWidthRatio?: number;
  onIndexChange?: (index: number) => void;
};

/** Photos to pinch, double-tap and swipe. The buttons do the same as a swipe. */
export function PhotoPager(props: PhotoPagerProps) {
  const { urls, initialIndex = 0, maxWidthRatio = 1, onIndexChange } = props;
  const galleryRef = useRef<GalleryRefType>(null);
  const [index, setIndex] = useState(initialIndex);
  const [size, setSize] = useState<Size<number>>({ width: 0, height: 0 });
  const renderPhoto = useCallback(
    (url: string, photoIndex: number) => (
      <FullPhoto
        url={url}
        label={`Photo ${photoIndex + 1}`}
        containerSize={{ width: size.width * maxWidthRatio, height: size.height }}
      />
    ),
    [size, maxWidthRatio],
  );

  function handleIndexChange(newIndex: number) {
    setIndex(newIndex);
    onIndexChange?.(newIndex);
  }

  return (
    <GestureHandlerRootView>
      <Column
        fill
        style={styles.viewport}
        onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
      >
        <Gallery
          ref={galleryRef}
          data={urls}
          renderItem={renderPhoto}
          initialIndex={initialIndex}
          onIndexChange={handleIndexChange}
          windowSize={MOUNTED_PHOTO_COUNT}
          gap={spacing.lg}
          tapOnEdgeToItem={false}
        />
      </Column>
      <Row justify="center" style={styles.controls}>
        {urls.length > 1 && (
          <>
            <IconButton
              icon="chevron-back"
              label="Previous photo"
              disabled={index === 0}
              onPress={() => galleryRef.current?.setIndex(index - 1)}
            />
            <Column aria-live="polite">
              <Text
                variant="small"
                color="inverseText"
                maxFontSizeMultiplier={1.2}
                align="center"
                style={styles.position}
              >
                {index + 1} of {urls.length}
              </Text>
            </Column>
            <IconButton
              icon="chevron-forward"
              label="Next photo"
              disabled={index === urls.length - 1}
              onPress={() => galleryRef.current?.setIndex(index + 1)}
            />
          </>
        )}
      </Row>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  viewport: { overflow: 'hidden' },
  position: { minWidth: sizes.control },
  controls: { gap: 0, minHeight: sizes.touchTarget, marginVertical: spacing.md },
});
