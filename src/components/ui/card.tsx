import { LinearGradient } from 'expo-linear-gradient';
import { Children, Fragment, isValidElement, type PropsWithChildren } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { colors, gradients, radii, shadows, spacing } from '@/constants/theme';

import { Divider } from './divider';

export function Card({ style, ...props }: ViewProps) {
  return <View style={[styles.card, style]} {...props} />;
}

/** A card of rows, with a divider between each two. */
export function ListCard({ children }: PropsWithChildren) {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card style={styles.list}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

/** The one gradient card at the top of a screen. Text on it uses `inverseText`. */
export function HeroCard({ children }: PropsWithChildren) {
  return (
    <View style={styles.heroShadow}>
      <LinearGradient
        colors={gradients.hero}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={styles.hero}
      >
        {children}
      </LinearGradient>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
  list: { gap: 0, paddingVertical: spacing.xs },
  heroShadow: { borderRadius: radii.sheet, boxShadow: shadows.raised },
  hero: { gap: spacing.md, padding: spacing.gutter, borderRadius: radii.sheet },
});
