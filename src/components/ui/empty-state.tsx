import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '@/constants/theme';

import { Avatar } from './avatar';
import type { IconName } from './icon';
import { Column } from './stack';
import { Text } from './text';

type EmptyStateProps = PropsWithChildren<{ icon: IconName; title: string; message: string }>;

/** Says what will appear here and why it has not. `children` is the next step, if there is one. */
export function EmptyState({ icon, title, message, children }: EmptyStateProps) {
  return (
    <Column gap="md" style={styles.container}>
      <Avatar icon={icon} />
      <Column gap="xs" style={styles.texts}>
        <Text role="heading" aria-level={2} variant="heading" align="center">
          {title}
        </Text>
        <Text color="secondaryText" align="center">
          {message}
        </Text>
      </Column>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', paddingVertical: spacing.xxl, paddingHorizontal: spacing.lg },
  texts: { alignSelf: 'stretch' },
});
