import { listLineWarnings } from '@loupe/domain/prescriptions/line-warnings';
import { formatProduct, listDirections } from '@loupe/domain/prescriptions/medicine-line';
import type { MedicineLine } from '@loupe/domain/prescriptions/schemas';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { Column, Row } from '@/components/ui/stack';
import { Tag } from '@/components/ui/tag';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { colors, radii, sizes, spacing } from '@/constants/theme';
import { useIsTextLarge } from '@/hooks/use-is-text-large';

import { Paragraphs } from '../paragraphs';

type MedicineRowProps = {
  line: MedicineLine;
  index: number;
  duplicateWarning?: string | null;
  areActionsOpen: boolean;
  onEdit: (index: number) => void;
  onShowActions: (index: number | null) => void;
};

/** Memoized, so that typing in one line renders no other. Its callbacks must be stable. */
export const MedicineRow = memo(function MedicineRow(props: MedicineRowProps) {
  const { line, index, duplicateWarning, areActionsOpen, onEdit, onShowActions } = props;
  const isTextLarge = useIsTextLarge();
  const product = formatProduct(line) || 'Unnamed medicine';
  const warnings = [...listLineWarnings(line), ...(duplicateWarning ? [duplicateWarning] : [])];

  return (
    <View>
      <Touchable
        accessibilityHint="Edits this medicine"
        onPress={() => onEdit(index)}
        style={styles.summary}
      >
        {!isTextLarge && (
          <View style={styles.number}>
            <Text variant="caption" weight="bold" color="accentDark">
              {index + 1}
            </Text>
          </View>
        )}
        <Column fill gap="xs">
          <Text variant="subheading" style={styles.product}>
            {product}
          </Text>
          <Column>
            <Paragraphs texts={listDirections(line)} variant="small" color="secondaryText" />
          </Column>
          {warnings.map((warning) => (
            <Row key={warning}>
              <Tag label={warning} tone="caution" icon="warning" />
            </Row>
          ))}
        </Column>
      </Touchable>
      <IconButton
        icon="ellipsis-horizontal"
        label={`Move or remove ${product}`}
        variant="plain"
        aria-expanded={areActionsOpen}
        onPress={() => onShowActions(areActionsOpen ? null : index)}
        style={styles.actionsButton}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
  },
  number: {
    minWidth: 26,
    minHeight: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.tint,
  },
  product: { paddingRight: sizes.touchTarget - spacing.sm },
  actionsButton: { position: 'absolute', top: -spacing.md, right: -spacing.sm },
});
