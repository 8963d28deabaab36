import { StyleSheet } from 'react-native';

import { Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';

type DetailRowProps = { label: string; value: string; isTotal?: boolean };

export function DetailRow({ label, value, isTotal = false }: DetailRowProps) {
  return (
    <Row wrap align="flex-start" style={styles.row}>
      <Text color={isTotal ? 'text' : 'secondaryText'} weight={isTotal ? 'semibold' : 'regular'}>
        {label}
      </Text>
      <Text selectable weight={isTotal ? 'bold' : 'medium'} align="right" style={styles.value}>
        {value}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { rowGap: 0 },
  value: { flexGrow: 1 },
});
