import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Row } from './stack';
import { Text } from './text';

type HeadingProps = {
  title: string;
  /** `heading` sits on the page and `subheading` inside a card. */
  variant?: 'heading' | 'subheading';
  trailing?: ReactNode;
};

export function Heading({ title, variant = 'heading', trailing }: HeadingProps) {
  return (
    <Row wrap justify="space-between">
      <Text role="heading" aria-level={2} variant={variant} style={styles.title}>
        {title}
      </Text>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  title: { flexShrink: 1 },
});
