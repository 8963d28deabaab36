import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { PrivateImage } from '@/components/ui/private-image';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { UploadStatus } from '@/components/ui/upload-status';
import { colors, radii, spacing } from '@/constants/theme';
import { useImageUpload } from '@/data/upload-mutations';
import { pickImage } from '@/lib/image-picker';

import type { ProfileControlProps } from './use-profile-form';

// Neither image is ever shown larger, and a small one uploads quickly on a weak connection.
const MAX_EDGE_PIXELS = 1024;

const IMAGES = {
  photoUrl: { noun: 'photo', icon: 'camera', contentFit: 'cover' },
  signatureUrl: { noun: 'signature', icon: 'pencil', contentFit: 'contain' },
} as const;

export function ImageField({ control, name }: ProfileControlProps & { name: keyof typeof IMAGES }) {
  const { noun, icon, contentFit } = IMAGES[name];
  const { value: url, onChange } = useController({ control, name }).field;
  const upload = useImageUpload(onChange);
  const label = url ? `Change ${noun}` : `Add a ${noun}`;

  return (
    <Column gap="sm">
      <Row gap="md">
        <Touchable
          aria-label={label}
          disabled={upload.isPending}
          onPress={() => upload.startUpload(() => pickImage({ maxEdgePixels: MAX_EDGE_PIXELS }))}
          style={styles.button}
        >
          <View style={[styles.frame, styles[noun]]}>
            {url ? (
              <PrivateImage
                key={url}
                url={url}
                size="thumbnail"
                label={`Your ${noun}`}
                contentFit={contentFit}
                style={StyleSheet.absoluteFill}
              />
            ) : (
              <Icon name={icon} size={26} color="accentDark" />
            )}
          </View>
          <Column fill>
            <Text weight="semibold" color={upload.isPending ? 'secondaryText' : 'accent'}>
              {label}
            </Text>
          </Column>
        </Touchable>
        {url ? (
          <IconButton
            icon="trash-outline"
            label={`Remove ${noun}`}
            variant="plain"
            onPress={() => onChange(null)}
          />
        ) : null}
      </Row>
      <UploadStatus upload={upload} />
    </Column>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  photo: { width: 80, height: 80, borderRadius: radii.pill, backgroundColor: colors.tint },
  signature: {
    width: 104,
    height: 60,
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.outline,
  },
});
