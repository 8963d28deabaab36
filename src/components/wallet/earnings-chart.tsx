import { getMonthName } from '@loupe/domain/time/format';
import { formatMonth, listChartMonths } from '@loupe/domain/wallet/periods';
import type { MonthSummary } from '@loupe/domain/wallet/schemas';
import { sumEarnings } from '@loupe/domain/wallet/totals';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { colors, spacing } from '@/constants/theme';
import { useMoneyFormatter } from '@/hooks/use-money-formatter';

const MAX_BAR_HEIGHT = 60;
const MIN_BAR_HEIGHT = 3;

type EarningsChartProps = {
  lastMonth: string;
  /** One for each bar, or none until they have loaded. */
  summaries: MonthSummary[];
  selectedMonth: string;
  onSelect: (month: string) => void;
};

export function EarningsChart({
  lastMonth,
  summaries,
  selectedMonth,
  onSelect,
}: EarningsChartProps) {
  const formatAmount = useMoneyFormatter();
  const maxEarningsMinor = Math.max(1, ...summaries.map(sumEarnings));
  return (
    <View role="radiogroup" aria-label="Earnings by month" style={styles.chart}>
      {listChartMonths(lastMonth).map((month, index) => {
        const summary = summaries[index];
        const earningsMinor = summary ? sumEarnings(summary) : 0;
        const isSelected = month === selectedMonth;
        const height = Math.max(
          MIN_BAR_HEIGHT,
          (earningsMinor / maxEarningsMinor) * MAX_BAR_HEIGHT,
        );
        return (
          <Touchable
            key={month}
            role="radio"
            aria-checked={isSelected}
            aria-label={`${formatMonth(month)}, ${summary ? formatAmount(earningsMinor) : 'not loaded'}`}
            onPress={() => onSelect(month)}
            style={styles.column}
          >
            <View style={styles.track}>
              <View style={[styles.bar, isSelected && styles.selectedBar, { height }]} />
            </View>
            <Text
              variant="caption"
              weight={isSelected ? 'bold' : 'regular'}
              color={isSelected ? 'text' : 'secondaryText'}
              align="center"
              maxFontSizeMultiplier={1.4}
            >
              {getMonthName(month).slice(0, 3)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  // The negative margin keeps each column 44 points wide on a 320-point screen.
  chart: { flexDirection: 'row', marginHorizontal: -spacing.sm },
  column: { flex: 1, gap: spacing.xs },
  track: { height: MAX_BAR_HEIGHT, justifyContent: 'flex-end', paddingHorizontal: spacing.sm },
  bar: { borderRadius: spacing.sm, backgroundColor: colors.chartBar },
  selectedBar: { backgroundColor: colors.accent },
});
