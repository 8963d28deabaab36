import { addCalendarDays } from '@loupe/domain/time/calendar';
import {
  formatFinancialYear,
  formatMonth,
  getFinancialYear,
  getMonth,
  getMonthPeriod,
} from '@loupe/domain/wallet/periods';
import type { Period } from '@loupe/domain/wallet/schemas';
import { useState } from 'react';

import { Card } from '@/components/ui/card';
import { CalendarCard, DateRangeCalendar } from '@/components/ui/date-calendar';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { Text } from '@/components/ui/text';
import { useProfile } from '@/data/profile';
import { useFirstMonth } from '@/data/wallet';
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
  const firstMonth = useFirstMonth(getMonth(today));
  const [mode, setMode] = useState<PickerMode>('month');

  function selectPeriodAround(date: string, unit: PeriodUnit) {
    onChange(unit === 'year' ? getFinancialYear(date, currency) : getMonthPeriod(getMonth(date)));
  }

  function selectMode(nextMode: PickerMode) {
    setMode(nextMode);
    if (nextMode !== 'dates') selectPeriodAround(today, nextMode);
  }

  return (
    <>
      <SegmentedControl segments={MODES} value={mode} onChange={selectMode} />
      {mode === 'dates' ? (
        <CalendarCard>
          <DateRangeCalendar value={period} maxDate={today} onChange={onChange} />
          <Text variant="small" color="secondaryText" align="center">
            Tap the first date, then the last.
          </Text>
        </CalendarCard>
      ) : (
        <Card>
          <PeriodStepper
            unit={mode}
            title={
              mode === 'year'
                ? formatFinancialYear(getFinancialYear(period.from, currency))
                : formatMonth(period.from)
            }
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
