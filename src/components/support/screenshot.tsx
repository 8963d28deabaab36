import { StyleSheet } from 'react-native';

import { PrivateImage } from '@/components/ui/private-image';
import { colors, radii } from '@/constants/theme';

export function Screenshot({ url }: { url: string }) {
  return (
    <PrivateImage
      url={url}
      size="thumbnail"
      label="Your screenshot"
      contentFit="contain"
      style={styles.image}
    />
  );
}

const styles = StyleSheet.create({
  image: { height: 180, borderRadius: radii.field, backgroundColor: colors.field },
});
