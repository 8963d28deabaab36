import { type DimensionValue, StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing } from '@/constants/theme';

import { Card, ListCard } from './card';
import { Column, Row } from './stack';

const BLOCKS = {
  hero: HeroBlock,
  card: CardBlock,
  list: ListBlock,
  text: TextBlock,
  field: FieldBlock,
  row: RowBlock,
  bubbles: BubblesBlock,
};

/** The shapes of what will load, from the top down. `row` has no card, so it suits a sheet. */
export type SkeletonLayout = (keyof typeof BLOCKS)[];

export function Skeleton({ layout = ['card', 'card', 'card'] }: { layout?: SkeletonLayout }) {
  return (
    <Column gap="md" role="progressbar" aria-label="Loading" accessible>
      {layout.map((name, index) => {
        const Block = BLOCKS[name];
        return <Block key={index} />;
      })}
    </Column>
  );
}

function Line({ width }: { width?: DimensionValue }) {
  return <View style={[styles.shape, { width }]} />;
}

function HeroBlock() {
  return <View style={styles.hero} />;
}

function FieldBlock() {
  return <View style={[styles.shape, styles.field]} />;
}

function RowBlock() {
  return (
    <Row gap="md" style={styles.row}>
      <View style={[styles.shape, styles.avatar]} />
      <Column fill gap="sm">
        <Line width="55%" />
        <Line width="80%" />
      </Column>
    </Row>
  );
}

function CardBlock() {
  return (
    <Card style={styles.card}>
      <RowBlock />
      <Line />
      <Line width="40%" />
    </Card>
  );
}

function ListBlock() {
  return (
    <ListCard>
      <RowBlock />
      <RowBlock />
      <RowBlock />
    </ListCard>
  );
}

function TextBlock() {
  return (
    <Card>
      <Line width="35%" />
      <Line />
      <Line />
      <Line width="65%" />
    </Card>
  );
}

function BubblesBlock() {
  return (
    <>
      <View style={styles.bubble} />
      <View style={[styles.bubble, styles.outgoing]} />
    </>
  );
}

const styles = StyleSheet.create({
  shape: { height: 14, borderRadius: radii.pill, backgroundColor: colors.field },
  avatar: { width: sizes.touchTarget, height: sizes.touchTarget },
  field: { height: sizes.control, borderRadius: radii.field },
  hero: { height: 184, borderRadius: radii.sheet, backgroundColor: colors.divider },
  bubble: { width: '70%', height: 72, borderRadius: radii.field, backgroundColor: colors.field },
  outgoing: {
    alignSelf: 'flex-end',
    width: '55%',
    height: sizes.control,
    backgroundColor: colors.tint,
  },
  row: { paddingVertical: spacing.md },
  card: { gap: spacing.sm, paddingTop: spacing.xs },
});
