import { formatElapsedTime } from '@loupe/domain/calls/format';
import { formatPatient } from '@loupe/domain/patients/format';
import type { Patient } from '@loupe/domain/patients/schemas';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/button';
import { Column } from '@/components/ui/stack';
import { Tag } from '@/components/ui/tag';
import { Text } from '@/components/ui/text';
import { colors, radii, spacing } from '@/constants/theme';
import type { CallState } from '@/data/call/types';
import { useClock } from '@/hooks/use-clock';

type CallHeaderProps = { patient: Patient; state: CallState; onOpenVisit: () => void };

export function CallHeader({ patient, state, onOpenVisit }: CallHeaderProps) {
  const isConnected = state.status.phase === 'connected';
  return (
    <Column fill gap="sm" style={styles.header}>
      <Column style={styles.title}>
        <Text
          role="heading"
          variant="subheading"
          color="inverseText"
          numberOfLines={2}
          maxFontSizeMultiplier={1.5}
        >
          {formatPatient(patient)}
        </Text>
        {isConnected && <ElapsedTime origin={state.elapsedTimeOrigin} />}
      </Column>
      <Button
        label="Photos and notes"
        icon="images-outline"
        variant="inverse"
        size="compact"
        onPress={onOpenVisit}
      />
      <Column aria-live="polite" style={styles.tag}>
        {isConnected && state.remoteMedia.isMuted && (
          <Tag icon="mic-off" tone="caution" label={`${patient.firstName} is muted`} />
        )}
      </Column>
    </Column>
  );
}

function ElapsedTime({ origin }: { origin: number }) {
  const elapsedTime = useClock(({ now }) => formatElapsedTime(now - origin));
  return (
    <Text role="timer" variant="small" color="inverseText" style={styles.elapsedTime}>
      {elapsedTime}
    </Text>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'flex-start' },
  title: {
    maxWidth: '100%',
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.field,
    backgroundColor: colors.stageControl,
  },
  tag: { maxWidth: '100%' },
  elapsedTime: { fontVariant: ['tabular-nums'] },
});
