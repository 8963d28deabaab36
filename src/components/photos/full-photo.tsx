import type { ImageLoadEventData } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { fitContainer, type Size } from 'react-native-zoom-toolkit';

import { PrivateImage } from '@/components/ui/private-image';
import { Tag } from '@/components/ui/tag';
import { spacing } from '@/constants/theme';
import { useIsOnline } from '@/data/network';

type FullPhotoProps = { url: string; label: string; containerSize: Size<number> };

/** A photo at full resolution, fitted to its container. Its thumbnail shows until it has loaded. */
export function FullPhoto({ url, label, containerSize }: FullPhotoProps) {
  const isOnline = useIsOnline();
  const [aspectRatio, setAspectRatio] = useState(1);
  const [isLoaded, setIsLoaded] = useState(false);
  const readAspectRatio = ({ source }: ImageLoadEventData) =>
    setAspectRatio(source.width / source.height);

  return (
    <View style={[styles.frame, fitContainer(aspectRatio, containerSize)]}>
      {!isLoaded && (
        <PrivateImage
          url={url}
          size="thumbnail"
          label=""
          onLoad={readAspectRatio}
          style={StyleSheet.absoluteFill}
        />
      )}
      <PrivateImage
        url={url}
        size="full"
        label={label}
        // By default the bitmap is reduced to the view's size, which zooming would only blur.
        allowDownscaling={false}
        onLoad={(event) => {
          readAspectRatio(event);
          setIsLoaded(true);
        }}
        style={StyleSheet.absoluteFill}
      />
      {!isLoaded && <Tag label={isOnline ? 'Loading full detail…' : 'Reconnect for detail'} />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'flex-end', padding: spacing.sm },
});
