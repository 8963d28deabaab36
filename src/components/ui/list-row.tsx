import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '@/constants/theme';
import { useIsTextLarge } from '@/hooks/use-is-text-large';

import { Icon } from './icon';
import { SplitRow } from './split-row';
import { Column } from './stack';
import { Text } from './text';
import { Touchable } from './touchable';

type ListRowProps = {
  title: string;
  /** A tag or an amount beside the title. */
  detail?: ReactNode;
  subtitle?: string;
  maxSubtitleLines?: number;
  /** Decorative, and left out when large text needs its space. */
  leading?: ReactNode;
  /** Defaults to a chevron on a row that has `onPress` and no `detail`. */
  trailing?: ReactNode;
  onPress?: () => void;
};

export function ListRow(props: ListRowProps) {
  const { title, detail, subtitle, maxSubtitleLines, leading, trailing, onPress } = props;
  const isTextLarge = useIsTextLarge();
  const titleText = <Text variant="subheading">{title}</Text>;
  const content = (
    <>
      {!isTextLarge && leading}
      <Column fill>
        {detail ? <SplitRow trailing={detail}>{titleText}</SplitRow> : titleText}
        {subtitle ? (
          <Text variant="small" color="secondaryText" numberOfLines={maxSubtitleLines}>
            {subtitle}
          </Text>
        ) : null}
      </Column>
      {trailing ??
        (onPress && !detail && <Icon name="chevron-forward" size={18} color="secondaryText" />)}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable onPress={() => onPress()} style={styles.row}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.md,
  },
});
