import { StyleSheet } from 'react-native';

import { Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';

type DetailRowProps = { label: string; value: string; isTotal?: boolean };

export function DetailRow({ label, value, isTotal = false }: DetailRowProps) {
  return (
    <Row wrap justify="space-between" align="flex-start" style={styles.row}>
      <Text
        color={isTotal ? 'text' : 'secondaryText'}
        weight={isTotal ? 'semibold' : 'regular'}
        style={styles.text}
      >
        {label}
      </Text>
      <Text selectable weight={isTotal ? 'bold' : 'medium'} style={styles.text}>
        {value}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { rowGap: 0 },
  text: { flexShrink: 1 },
});
