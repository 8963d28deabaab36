import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing } from '@/constants/theme';

import { Card } from './card';
import { Column, Row } from './stack';

export function Skeleton({ cardCount = 3 }: { cardCount?: number }) {
  return (
    <Column gap="md" role="progressbar" aria-label="Loading" accessible>
      {Array.from({ length: cardCount }, (_, index) => (
        <Card key={index}>
          <Row gap="md">
            <View style={[styles.shape, styles.disc]} />
            <View style={[styles.shape, styles.title]} />
          </Row>
          <View style={styles.shape} />
        </Card>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  shape: { height: spacing.lg, borderRadius: radii.pill, backgroundColor: colors.field },
  disc: { width: sizes.touchTarget, height: sizes.touchTarget },
  title: { width: '50%' },
});
