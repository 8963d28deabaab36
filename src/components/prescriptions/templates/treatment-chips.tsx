import type { Prescription, Template } from '@loupe/domain/prescriptions/schemas';
import { formatDayAndMonth } from '@loupe/domain/time/format';

import { Chip } from '@/components/ui/chip';
import { ChipScroller } from '@/components/ui/chip-scroller';
import { Column } from '@/components/ui/stack';
import { usePrescriptionLibrary } from '@/data/prescriptions/library';
import { usePreviousPrescription } from '@/data/prescriptions/queries';

import { UndoNotice, type UndoNoticeProps } from '../undo-notice';

type TreatmentChipsProps = {
  bookingId: string;
  undo: UndoNoticeProps | null;
  onApply: (source: Template | Prescription) => void;
};

/** One tap adds the patient's last prescription, or a template, to what is already written. */
export function TreatmentChips({ bookingId, undo, onApply }: TreatmentChipsProps) {
  const previous = usePreviousPrescription(bookingId);
  const templates = usePrescriptionLibrary().data?.templates ?? [];
  if (!previous && templates.length === 0) return null;

  return (
    <Column>
      <ChipScroller>
        {previous?.sharedAt && (
          <Chip
            label={`Repeat ${formatDayAndMonth(previous.sharedAt)}`}
            icon="repeat"
            onPress={() => onApply(previous)}
          />
        )}
        {templates.map((template) => (
          <Chip
            key={template.id}
            label={template.name}
            icon="bookmark-outline"
            accessibilityHint="Adds this template"
            onPress={() => onApply(template)}
          />
        ))}
      </ChipScroller>
      {undo && <UndoNotice {...undo} />}
    </Column>
  );
}
