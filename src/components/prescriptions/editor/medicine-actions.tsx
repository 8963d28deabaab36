import { Chip } from '@/components/ui/chip';
import { Row } from '@/components/ui/stack';

type MedicineActionsProps = {
  index: number;
  lineCount: number;
  onMove: (toIndex: number) => void;
  onRemove: () => void;
};

export function MedicineActions({ index, lineCount, onMove, onRemove }: MedicineActionsProps) {
  return (
    <Row wrap>
      {index > 0 && (
        <Chip label="Up" aria-label="Move up" icon="arrow-up" onPress={() => onMove(index - 1)} />
      )}
      {index < lineCount - 1 && (
        <Chip
          label="Down"
          aria-label="Move down"
          icon="arrow-down"
          onPress={() => onMove(index + 1)}
        />
      )}
      <Chip label="Remove" icon="trash-outline" onPress={onRemove} />
    </Row>
  );
}
