import type { Patient } from '@loupe/domain/patients/schemas';
import { moveLine } from '@loupe/domain/prescriptions/editing';
import { listDuplicateWarnings } from '@loupe/domain/prescriptions/line-warnings';
import { checkAddMedicine } from '@loupe/domain/prescriptions/rules';
import { useState } from 'react';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Divider } from '@/components/ui/divider';
import { Column } from '@/components/ui/stack';
import { useDraft, useDraftActions } from '@/data/prescriptions/draft-hooks';

import { MedicineSheet } from '../medicine/medicine-sheet';
import { UndoNotice } from '../undo-notice';
import { useUndoableRemoval } from '../use-undoable-removal';
import { MedicineActions } from './medicine-actions';
import { MedicineRow } from './medicine-row';

export function MedicineList({ bookingId, patient }: { bookingId: string; patient: Patient }) {
  const lines = useDraft(bookingId, ({ content }) => content.medicines);
  const { updateLines } = useDraftActions(bookingId);
  const [sheetIndex, setSheetIndex] = useState<number | null>(null);
  const [actionsIndex, setActionsIndex] = useState<number | null>(null);
  const { removedItem, removeWithUndo, undoRemoval } = useUndoableRemoval(lines, (medicines) => {
    updateLines(() => medicines);
    setActionsIndex(null);
  });
  const duplicateWarnings = listDuplicateWarnings(lines);
  const addRefusal = checkAddMedicine(lines);

  function moveMedicine(fromIndex: number, toIndex: number) {
    updateLines((current) => moveLine(current, fromIndex, toIndex));
    setActionsIndex(toIndex);
  }

  return (
    <Card>
      {lines.map((line, index) => (
        <Column key={index} gap="md">
          {index > 0 && <Divider />}
          <MedicineRow
            line={line}
            index={index}
            duplicateWarning={duplicateWarnings[index]}
            areActionsOpen={index === actionsIndex}
            onEdit={setSheetIndex}
            onShowActions={setActionsIndex}
          />
          {index === actionsIndex && (
            <MedicineActions
              index={index}
              lineCount={lines.length}
              onMove={(toIndex) => moveMedicine(index, toIndex)}
              onRemove={() => removeWithUndo(line, index)}
            />
          )}
        </Column>
      ))}
      {removedItem && !addRefusal && (
        <UndoNotice message={`Removed ${removedItem.name || 'a medicine'}.`} onUndo={undoRemoval} />
      )}
      <Button
        label="Add medicine"
        icon="add"
        variant="tinted"
        size="compact"
        refusal={addRefusal}
        onPress={() => setSheetIndex(lines.length)}
      />
      {sheetIndex !== null && (
        <MedicineSheet
          bookingId={bookingId}
          patient={patient}
          index={sheetIndex}
          onClose={() => setSheetIndex(null)}
        />
      )}
    </Card>
  );
}
