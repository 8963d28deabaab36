import { BLANK_STEP, changeStep } from '@loupe/domain/prescriptions/editing';
import { formatDosingStep } from '@loupe/domain/prescriptions/medicine-line';
import { MAX_FURTHER_STEP_COUNT, type MedicineLine } from '@loupe/domain/prescriptions/schemas';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { TextButton } from '@/components/ui/text-button';
import { Touchable } from '@/components/ui/touchable';
import { colors, radii, sizes, spacing } from '@/constants/theme';

import { UndoNotice } from '../undo-notice';
import { useUndoableRemoval } from '../use-undoable-removal';
import { DosingStepFields } from './dosing-step-fields';

type TaperStepsProps = { line: MedicineLine; onChange: (line: MedicineLine) => void };

/** The further steps of a line. One is open for editing at a time. */
export function TaperSteps({ line, onChange }: TaperStepsProps) {
  const { furtherSteps } = line;
  const [openIndex, setOpenIndex] = useState<number | null>(null);
  const { removedItem, removeWithUndo, undoRemoval } = useUndoableRemoval(furtherSteps, (steps) => {
    onChange({ ...line, furtherSteps: steps });
    setOpenIndex(null);
  });
  const canAddStep = furtherSteps.length < MAX_FURTHER_STEP_COUNT;

  function addStep() {
    onChange({ ...line, furtherSteps: [...furtherSteps, BLANK_STEP] });
    setOpenIndex(furtherSteps.length);
  }

  return (
    <Column gap="sm">
      {furtherSteps.map((step, index) => (
        <Column key={index} role="group" aria-label={`Step ${index + 2}`} style={styles.step}>
          <Row>
            <Touchable
              aria-expanded={index === openIndex}
              onPress={() => setOpenIndex(index === openIndex ? null : index)}
              style={styles.summary}
            >
              <Text weight="medium">{`Then ${formatDosingStep(step) || '…'}`}</Text>
            </Touchable>
            <IconButton
              icon="close"
              label={`Remove step ${index + 2}`}
              variant="plain"
              onPress={() => removeWithUndo(step, index)}
            />
          </Row>
          {index === openIndex && (
            <Column gap="md" style={styles.fields}>
              <DosingStepFields
                form={line.form}
                step={step}
                stepIndex={index + 1}
                onChange={(change) => onChange(changeStep(line, index + 1, change))}
              />
            </Column>
          )}
        </Column>
      ))}
      {removedItem && canAddStep && <UndoNotice message="Removed a step." onUndo={undoRemoval} />}
      {canAddStep && <TextButton label="Add a step" icon="add" onPress={addStep} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  step: { borderRadius: radii.field, borderWidth: 1, borderColor: colors.outline },
  summary: { flex: 1, justifyContent: 'center', minHeight: sizes.control, paddingLeft: spacing.md },
  fields: { paddingHorizontal: spacing.md, paddingBottom: spacing.md },
});
