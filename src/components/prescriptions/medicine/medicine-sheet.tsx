import type { Patient } from '@loupe/domain/patients/schemas';
import { listMissingFields, needsWeekday } from '@loupe/domain/prescriptions/rules';
import type { MedicineLine } from '@loupe/domain/prescriptions/schemas';
import { Keyboard, useWindowDimensions } from 'react-native';

import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { useDraft, useDraftActions } from '@/data/prescriptions/draft-hooks';

import { AllergyNotice } from '../allergy-notice';
import { DirectionsPreview } from './directions-preview';
import { MedicineForm } from './medicine-form';
import { MedicineSearch } from './medicine-search';

// Below this height, at the user's text size, the form needs the space that the preview would take.
const MIN_HEIGHT_FOR_PINNED_PREVIEW = 600;

type MedicineSheetProps = {
  bookingId: string;
  patient: Patient;
  /** The line to edit. One past the last line starts with the search, which adds it. */
  index: number;
  onClose: () => void;
};

/** Every change goes straight into the draft, so closing the sheet loses nothing. */
export function MedicineSheet({ bookingId, patient, index, onClose }: MedicineSheetProps) {
  const line = useDraft(bookingId, ({ content }) => content.medicines[index]);
  const { updateLines } = useDraftActions(bookingId);
  const { height, fontScale } = useWindowDimensions();
  const isPreviewPinned = height / fontScale >= MIN_HEIGHT_FOR_PINNED_PREVIEW;

  function addLine(newLine: MedicineLine) {
    Keyboard.dismiss();
    // A second tap while the sheet slides away must not add a second line.
    updateLines((lines) => (lines.length > index ? lines : [...lines, newLine]));
    if (listMissingFields(newLine).length === 0 && !needsWeekday(newLine)) onClose();
  }

  const sheetProps = { hasForm: true, pinned: <AllergyNotice patient={patient} />, onClose };
  // The keys make these two sheets, so that the form does not inherit the search's scroll position.
  if (!line) {
    return (
      <Sheet key="search" title="Add medicine" {...sheetProps}>
        <MedicineSearch onChoose={addLine} />
      </Sheet>
    );
  }

  const footer = (
    <>
      {isPreviewPinned && <DirectionsPreview line={line} isPinned />}
      <Button label="Done" onPress={onClose} />
    </>
  );
  return (
    <Sheet key="form" title={line.name.trim() || 'Medicine'} footer={footer} {...sheetProps}>
      <MedicineForm bookingId={bookingId} index={index} />
      {!isPreviewPinned && <DirectionsPreview line={line} />}
    </Sheet>
  );
}
