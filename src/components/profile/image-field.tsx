import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { UploadStatus } from '@/components/uploads/upload-status';
import { spacing } from '@/constants/theme';
import { useImageUpload } from '@/data/upload-mutations';
import { useIsTextLarge } from '@/hooks/use-is-text-large';
import { pickImage } from '@/lib/image-picker';

import { ProfileImage, type ProfileImageKind } from './profile-image';
import type { ProfileControlProps } from './use-profile-form';

// Neither image is ever shown larger, and a small one uploads quickly on a weak connection.
const MAX_EDGE_PIXELS = 1024;

export function ImageField({ control, kind }: ProfileControlProps & { kind: ProfileImageKind }) {
  const { value: url, onChange } = useController({ control, name: `${kind}Url` }).field;
  const upload = useImageUpload(onChange);
  const isTextLarge = useIsTextLarge();
  const label = url ? `Change ${kind}` : `Add a ${kind}`;

  return (
    <Column gap="sm">
      <Row gap="md">
        <Touchable
          aria-label={label}
          disabled={upload.isPending}
          onPress={() => upload.startUpload(() => pickImage({ maxEdgePixels: MAX_EDGE_PIXELS }))}
          style={[styles.button, !isTextLarge && styles.row]}
        >
          <ProfileImage kind={kind} url={url} />
          <Text
            weight="semibold"
            color={upload.isPending ? 'secondaryText' : 'accent'}
            style={styles.label}
          >
            {label}
          </Text>
        </Touchable>
        {url ? (
          <IconButton
            icon="trash-outline"
            label={`Remove ${kind}`}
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
  button: { flex: 1, gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center' },
  label: { flexShrink: 1 },
});
