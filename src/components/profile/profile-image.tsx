import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { PrivateImage } from '@/components/ui/private-image';
import { colors, radii } from '@/constants/theme';

const KINDS = {
  photo: { icon: 'person', contentFit: 'cover' },
  signature: { icon: 'pencil', contentFit: 'contain' },
} as const;

export type ProfileImageKind = keyof typeof KINDS;

/** The practitioner's photo or signature, or an icon while there is none. */
export function ProfileImage({ kind, url }: { kind: ProfileImageKind; url?: string | null }) {
  const { icon, contentFit } = KINDS[kind];
  return (
    <View style={[styles.frame, styles[kind]]}>
      {url ? (
        <PrivateImage
          url={url}
          size="thumbnail"
          label={`Your ${kind}`}
          contentFit={contentFit}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon name={icon} size={26} color="accentDark" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { height: 64, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  photo: { width: 64, borderRadius: radii.pill, backgroundColor: colors.tint },
  signature: { width: 96, borderRadius: radii.field, borderWidth: 1, borderColor: colors.outline },
});
