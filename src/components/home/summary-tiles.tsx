import { formatDuration } from '@loupe/domain/time/format';
import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { AmountText } from '@/components/ui/amount-text';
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
  return (
    <Row wrap gap="md" align="stretch">
      <RequestsTile />
      <BalanceTile />
    </Row>
  );
}

function RequestsTile() {
  const { query, requests, requestCount, nextExpiresAt } = useRequests();
  const content = useClock(
    ({ now }) => requests && describeRequests(requestCount, nextExpiresAt, now),
  );
  return (
    <Tile
      label="Requests"
      path="/bookings?segment=requests"
      {...(content ?? getPlaceholder(query))}
    />
  );
}

function describeRequests(
  requestCount: number,
  nextExpiresAt: string | undefined,
  now: number,
): TileContent {
  const value = String(requestCount);
  if (!nextExpiresAt) return { value, note: 'None to answer' };
  const timeLeft = formatDuration(Date.parse(nextExpiresAt) - now);
  return { value, note: `One expires in ${timeLeft}`, noteColor: 'caution' };
}

function BalanceTile() {
  const query = useWallet();
  const formatAmount = useMoneyFormatter();
  const content = query.data && {
    value: formatAmount(query.data.availableMinor),
    note: `${formatAmount(query.data.pendingMinor)} pending`,
  };
  return <Tile label="Available" path="/wallet" {...(content ?? getPlaceholder(query))} />;
}

function getPlaceholder({ isLoading }: { isLoading: boolean }): TileContent {
  return { value: '–', note: isLoading ? 'Loading…' : 'Not loaded' };
}

type TileContent = { value: string; note: string; noteColor?: ColorName };
type TileProps = TileContent & { label: string; path: string };

function Tile({ label, value, note, noteColor = 'secondaryText', path }: TileProps) {
  return (
    <Touchable onPress={() => router.navigate(path)} style={styles.tile}>
      <Card style={styles.card}>
        <Text variant="small" color="secondaryText">
          {label}
        </Text>
        <AmountText>{value}</AmountText>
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
  tile: { flexGrow: 1, minWidth: '45%', maxWidth: '100%' },
  card: { flexGrow: 1, gap: 0 },
  // The note wraps rather than widening its tile, so only a large amount stacks the tiles.
  note: { flex: 1, width: 0 },
});
