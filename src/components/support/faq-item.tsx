import type { Faq } from '@loupe/domain/support/schemas';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { sizes, spacing } from '@/constants/theme';

export function FaqItem({ faq }: { faq: Faq }) {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <>
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.row}
      >
        <Text weight="semibold" style={styles.question}>
          {faq.question}
        </Text>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} color="secondaryText" />
      </Touchable>
      {isExpanded && (
        <Text color="secondaryText" style={styles.answer}>
          {faq.answer}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.control,
    paddingVertical: spacing.md,
  },
  question: { flex: 1 },
  answer: { paddingBottom: spacing.lg },
});
