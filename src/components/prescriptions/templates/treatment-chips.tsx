import { addTreatment, checkContentLimits } from '@loupe/domain/prescriptions/editing';
import type { PrescriptionContent, Treatment } from '@loupe/domain/prescriptions/schemas';
import { formatDayAndMonth } from '@loupe/domain/time/format';
import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Chip } from '@/components/ui/chip';
import { Column } from '@/components/ui/stack';
import { spacing } from '@/constants/theme';
import { useAccount } from '@/data/account-context';
import { useDraft, useDraftActions } from '@/data/prescriptions/draft-hooks';
import { usePrescriptionLibrary } from '@/data/prescriptions/library';
import { usePreviousPrescription } from '@/data/prescriptions/queries';

import { UndoNotice } from '../undo-notice';

type Addition = { sourceName: string; before: PrescriptionContent; after: PrescriptionContent };

/** One tap adds the patient's last prescription, or a template, to what is already written. */
export function TreatmentChips({ bookingId }: { bookingId: string }) {
  const { banners } = useAccount();
  const previous = usePreviousPrescription(bookingId);
  const templates = usePrescriptionLibrary().data?.templates ?? [];
  const { getContent, changeContent } = useDraftActions(bookingId);
  const [addition, setAddition] = useState<Addition | null>(null);
  // After a further edit, restoring `before` would lose that edit.
  const canUndo = useDraft(bookingId, ({ content }) => content === addition?.after);
  if (!previous && templates.length === 0) return null;

  function applyTreatment(treatment: Treatment, sourceName: string) {
    const before = getContent();
    const merged = addTreatment(before, treatment);
    const refusal = checkContentLimits(merged);
    if (refusal) {
      return banners.showBanner({ tone: 'bad', title: "That doesn't fit.", body: refusal.message });
    }
    changeContent(merged);
    setAddition({ sourceName, before, after: getContent() });
  }

  return (
    <Column>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.scroller}
        contentContainerStyle={styles.chips}
      >
        {previous?.sharedAt && (
          <Chip
            label={`Repeat ${formatDayAndMonth(previous.sharedAt)}`}
            icon="repeat"
            onPress={() => applyTreatment(previous, 'the last prescription')}
          />
        )}
        {templates.map((template) => (
          <Chip
            key={template.id}
            label={template.name}
            icon="bookmark-outline"
            accessibilityHint="Adds this template"
            onPress={() => applyTreatment(template, `“${template.name}”`)}
          />
        ))}
      </ScrollView>
      {addition && canUndo && (
        <UndoNotice
          message={`Added ${addition.sourceName}.`}
          onUndo={() => changeContent(addition.before)}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  scroller: { marginHorizontal: -spacing.gutter },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
});
