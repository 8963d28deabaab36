import { listDirections } from '@loupe/domain/prescriptions/medicine-line';
import type { MedicineLine } from '@loupe/domain/prescriptions/schemas';
import { ScrollView, StyleSheet } from 'react-native';

import { Text } from '@/components/ui/text';
import { colors, radii, spacing } from '@/constants/theme';

import { Paragraphs } from '../paragraphs';

type DirectionsPreviewProps = { line: MedicineLine; isPinned?: boolean };

export function DirectionsPreview({ line, isPinned = false }: DirectionsPreviewProps) {
  const directions = listDirections(line);
  return (
    <ScrollView
      nestedScrollEnabled
      tabIndex={0}
      persistentScrollbar
      style={[styles.frame, isPinned && styles.pinned]}
      contentContainerStyle={styles.content}
    >
      <Text variant="small" weight="semibold" color="accentDark">
        The patient reads
      </Text>
      <Paragraphs texts={directions} variant="small" />
      {directions.length === 0 && (
        <Text variant="small" color="secondaryText">
          Choose a dose, frequency and days.
        </Text>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: radii.field, backgroundColor: colors.tint },
  // The height ends in the middle of a line, which shows that there is more.
  pinned: { maxHeight: 104 },
  content: { paddingVertical: spacing.md, paddingHorizontal: spacing.lg },
});
