import { formatDuration } from '@loupe/domain/time/format';
import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/card';
import { Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import type { ColorName } from '@/constants/theme';
import { useRequests } from '@/data/bookings/queries';
import { useWallet } from '@/data/wallet';
import { useClock } from '@/hooks/use-clock';
import { useMoneyFormatter } from '@/hooks/use-money-formatter';

export function SummaryTiles() {
  const { requests, requestCount } = useRequests();
  const { data: wallet } = useWallet();
  const formatAmount = useMoneyFormatter();
  const timeLeft = useClock(({ now }) => {
    // Offline, a request stays in the cached list after it has expired.
    const request = requests?.find(({ expiresAt }) => Date.parse(expiresAt) > now);
    return request && formatDuration(Date.parse(request.expiresAt) - now);
  });

  return (
    <Row wrap gap="md" align="stretch">
      <Tile
        label="Requests"
        value={requests && String(requestCount)}
        note={timeLeft ? `One expires in ${timeLeft}` : requests && 'None to answer'}
        noteColor={timeLeft ? 'caution' : undefined}
        path="/bookings?segment=requests"
      />
      <Tile
        label="Available"
        value={wallet && formatAmount(wallet.availableMinor)}
        note={wallet && `${formatAmount(wallet.pendingMinor)} pending`}
        path="/wallet"
      />
    </Row>
  );
}

/** `value` and `note` are undefined until they have loaded. */
type TileProps = {
  label: string;
  value?: string;
  note?: string;
  noteColor?: ColorName;
  path: string;
};

function Tile({
  label,
  value = '–',
  note = 'Not loaded yet',
  noteColor = 'secondaryText',
  path,
}: TileProps) {
  return (
    <Touchable onPress={() => router.navigate(path)} style={styles.tile}>
      <Card style={styles.card}>
        <Text variant="small" color="secondaryText">
          {label}
        </Text>
        <Text variant="title">{value}</Text>
        <Row>
          <Text variant="caption" color={noteColor} style={styles.note}>
            {note}
          </Text>
        </Row>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, minWidth: '45%' },
  card: { flexGrow: 1, gap: 0 },
  // The note wraps rather than widening its tile, so only a large amount stacks the tiles.
  note: { flex: 1, width: 0 },
});
