import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { TextButton } from '@/components/ui/text-button';

export type UndoNoticeProps = { message: string; onUndo: () => void };

export function UndoNotice({ message, onUndo }: UndoNoticeProps) {
  return (
    <Row role="status" aria-live="polite">
      <Column fill>
        <Text variant="small" color="secondaryText" numberOfLines={2}>
          {message}
        </Text>
      </Column>
      <TextButton label="Undo" icon="arrow-undo" onPress={onUndo} />
    </Row>
  );
}
