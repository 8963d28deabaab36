import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsTextLarge } from '@/hooks/use-is-text-large';

import { Row } from './stack';

type SplitRowProps = PropsWithChildren<{ trailing: ReactNode }>;

/** Text with an amount, a date or a tag at its right, which moves below rather than squeeze it. */
export function SplitRow({ trailing, children }: SplitRowProps) {
  const isTextLarge = useIsTextLarge();
  return (
    <Row wrap align="flex-start" style={styles.row}>
      <View style={isTextLarge ? styles.wholeLine : styles.main}>{children}</View>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { rowGap: 0 },
  main: { flexGrow: 1, flexBasis: '58%' },
  wholeLine: { width: '100%' },
});
