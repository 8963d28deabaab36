import { addCalendarDays } from '@loupe/domain/time/calendar';
import {
  formatFinancialYear,
  formatMonth,
  formatPeriod,
  getFinancialYear,
  getMonth,
  getMonthPeriod,
} from '@loupe/domain/wallet/periods';
import type { Period } from '@loupe/domain/wallet/schemas';
import { useState } from 'react';

import { Card } from '@/components/ui/card';
import { DateRangeCalendar } from '@/components/ui/date-calendar';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { Text } from '@/components/ui/text';
import { useProfile } from '@/data/profile';
import { useMonthlyHistory } from '@/data/wallet';
import { useToday } from '@/hooks/use-clock';

import { PeriodStepper } from './period-stepper';

type PeriodUnit = 'month' | 'year';
type PickerMode = PeriodUnit | 'dates';

const MODES: { value: PickerMode; label: string }[] = [
  { value: 'month', label: 'Month' },
  { value: 'year', label: 'Financial year' },
  { value: 'dates', label: 'Dates' },
];

type StatementPeriodProps = { period: Period; onChange: (period: Period) => void };

export function StatementPeriod({ period, onChange }: StatementPeriodProps) {
  const { currency } = useProfile();
  const today = useToday();
  const currentMonth = getMonth(today);
  const firstMonth = useMonthlyHistory(currentMonth).data?.firstMonth ?? currentMonth;
  const [mode, setMode] = useState<PickerMode>('month');
  const [pickedDates, setPickedDates] = useState<Period | null>(null);

  function selectPeriodAround(date: string, unit: PeriodUnit) {
    onChange(unit === 'year' ? getFinancialYear(date, currency) : getMonthPeriod(getMonth(date)));
  }

  function selectMode(nextMode: PickerMode) {
    setMode(nextMode);
    setPickedDates(null);
    if (nextMode !== 'dates') selectPeriodAround(today, nextMode);
  }

  function selectDates(dates: Period) {
    setPickedDates(dates);
    onChange(dates);
  }

  return (
    <>
      <SegmentedControl segments={MODES} value={mode} onChange={selectMode} />
      {mode === 'dates' ? (
        <Card>
          <DateRangeCalendar value={pickedDates} maxDate={today} onChange={selectDates} />
          <Text variant="small" color="secondaryText" align="center">
            Tap the first date, then the last.
          </Text>
        </Card>
      ) : (
        <Card>
          <PeriodStepper
            unit={mode}
            title={mode === 'year' ? formatFinancialYear(period) : formatMonth(period.from)}
            subtitle={formatPeriod(period)}
            hasPrevious={period.from > getMonthPeriod(firstMonth).from}
            hasNext={period.to < today}
            onStep={(step) =>
              selectPeriodAround(addCalendarDays(step < 0 ? period.from : period.to, step), mode)
            }
          />
        </Card>
      )}
    </>
  );
}
