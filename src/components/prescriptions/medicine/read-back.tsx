import { listDirections } from '@loupe/domain/prescriptions/medicine-line';
import type { MedicineLine } from '@loupe/domain/prescriptions/schemas';
import { ScrollView, StyleSheet } from 'react-native';

import { Text } from '@/components/ui/text';
import { colors, radii, spacing } from '@/constants/theme';

import { Paragraphs } from '../paragraphs';

export function ReadBack({ line }: { line: MedicineLine }) {
  const directions = listDirections(line);
  return (
    <ScrollView
      nestedScrollEnabled
      tabIndex={0}
      style={styles.frame}
      contentContainerStyle={styles.content}
    >
      <Text variant="small" weight="semibold" color="accentDark">
        The patient reads
      </Text>
      <Paragraphs texts={directions} />
      {directions.length === 0 && (
        <Text color="secondaryText">Choose a dose, frequency and days.</Text>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  frame: { maxHeight: 124, borderRadius: radii.field, backgroundColor: colors.tint },
  content: { paddingVertical: spacing.md, paddingHorizontal: spacing.lg },
});
