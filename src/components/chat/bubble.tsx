import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/text';
import { colors, radii, spacing } from '@/constants/theme';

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
}>;

/** One message. `children` is its image, if it has one. */
export function Bubble({ variant, text, status, children }: BubbleProps) {
  return (
    <View role="article" style={[styles.bubble, styles[variant]]}>
      {children}
      {text ? (
        <Text selectable style={styles.text}>
          {text}
        </Text>
      ) : null}
      <Text
        variant="caption"
        color={variant === 'failed' ? 'bad' : 'secondaryText'}
        align="right"
        style={styles.text}
      >
        {status}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: {
    maxWidth: '86%',
    marginVertical: spacing.xs,
    padding: spacing.xs,
    borderRadius: radii.field,
  },
  incoming: {
    alignSelf: 'flex-start',
    borderBottomLeftRadius: spacing.xs,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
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
});
