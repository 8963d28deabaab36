import { formatRelativeDay } from '@loupe/domain/time/format';
import { StyleSheet, View } from 'react-native';

import { Row } from '@/components/ui/stack';
import { Tag } from '@/components/ui/tag';
import { spacing } from '@/constants/theme';
import { useToday } from '@/hooks/use-clock';

import { MessageBubble } from './message-bubble';
import { PrescriptionLine } from './prescription-line';
import { QueuedBubble } from './queued-bubble';
import type { ThreadRow } from './thread-rows';

type ThreadItemProps = {
  row: Exclude<ThreadRow, { type: 'loader' }>;
  canSend: boolean;
  onOpenImage: (url: string) => void;
};

export function ThreadItem({ row, canSend, onOpenImage }: ThreadItemProps) {
  switch (row.type) {
    case 'day':
      return <DayLabel date={row.at} />;
    case 'message':
      return <MessageBubble message={row.message} onOpenImage={onOpenImage} />;
    case 'queued':
      return <QueuedBubble message={row.message} canRetry={canSend} />;
    case 'prescription':
      return (
        <View style={styles.notice}>
          <PrescriptionLine prescription={row.prescription} sharedAt={row.at} />
        </View>
      );
  }
}

function DayLabel({ date }: { date: string }) {
  return (
    <Row justify="center" style={styles.notice}>
      <Tag label={formatRelativeDay(date, useToday())} />
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { paddingVertical: spacing.sm },
});
