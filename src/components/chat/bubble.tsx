import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/icon';
import { Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { colors, radii, shadows, spacing } from '@/constants/theme';

// A fixed size keeps the list from shifting when an image loads.
export const BUBBLE_IMAGE_STYLE = {
  width: 208,
  height: 208,
  borderRadius: radii.field - spacing.xs,
  backgroundColor: colors.field,
};

type BubbleProps = PropsWithChildren<{
  variant: 'incoming' | 'outgoing' | 'failed';
  text: string | undefined;
  /** The time, the delivery state or both. */
  status: string;
  statusIcon?: IconName;
}>;

/** One message. `children` is its image, if it has one. */
export function Bubble({ variant, text, status, statusIcon, children }: BubbleProps) {
  const statusColor = variant === 'failed' ? 'bad' : 'secondaryText';
  return (
    <View role="article" style={[styles.bubble, styles[variant]]}>
      {children}
      {text ? (
        <Text selectable style={styles.text}>
          {text}
        </Text>
      ) : null}
      <Row gap="xs" justify="flex-end" style={styles.status}>
        <Text variant="caption" color={statusColor} style={styles.statusText}>
          {status}
        </Text>
        {statusIcon && <Icon name={statusIcon} size={14} color={statusColor} />}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: { maxWidth: '86%', padding: spacing.xs, borderRadius: radii.field },
  incoming: {
    alignSelf: 'flex-start',
    borderBottomLeftRadius: spacing.xs,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
  outgoing: {
    alignSelf: 'flex-end',
    borderBottomRightRadius: spacing.xs,
    backgroundColor: colors.tint,
  },
  failed: {
    alignSelf: 'flex-end',
    borderBottomRightRadius: spacing.xs,
    backgroundColor: colors.badFill,
  },
  text: { paddingTop: spacing.xs, paddingHorizontal: spacing.sm },
  status: { paddingTop: spacing.xs, paddingHorizontal: spacing.sm },
  statusText: { flexShrink: 1 },
});
