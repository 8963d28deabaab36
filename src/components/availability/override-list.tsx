import {
  groupIntoPeriods,
  type OverridePeriod,
  removePeriod,
} from '@loupe/domain/availability/edits';
import { formatMinuteRange, formatPeriodDates } from '@loupe/domain/availability/format';
import type { Availability } from '@loupe/domain/availability/schemas';
import { useState } from 'react';

import { Avatar } from '@/components/ui/avatar';
import { ListCard } from '@/components/ui/card';
import { Heading } from '@/components/ui/heading';
import { IconButton } from '@/components/ui/icon-button';
import { ListRow } from '@/components/ui/list-row';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useSaveSchedule } from '@/data/availability';

import { SaveScheduleButton } from './save-schedule-button';

const KINDS = {
  block: {
    name: 'Blocked',
    avatar: { icon: 'ban', tone: 'bad' },
    removalTitle: 'Remove this block?',
    removalEffect: 'Patients will be able to book your usual hours again.',
  },
  add: {
    name: 'Extra hours',
    avatar: { icon: 'add', tone: 'good' },
    removalTitle: 'Remove these hours?',
    removalEffect: 'Visits that are already booked will still stand.',
  },
} as const;

function describePeriod(period: OverridePeriod): string {
  return `${formatPeriodDates(period)} · ${formatMinuteRange(period)}`;
}

export function OverrideList({ availability }: { availability: Availability }) {
  const [periodToRemove, setPeriodToRemove] = useState<OverridePeriod | null>(null);
  const periods = groupIntoPeriods(availability.overrides);

  return (
    <>
      <Heading title="Date changes" />
      {periods.length === 0 ? (
        <Text color="secondaryText">None yet. Your weekly hours apply on every date.</Text>
      ) : (
        <ListCard>
          {periods.map((period) => (
            <ListRow
              key={JSON.stringify(period)}
              leading={<Avatar {...KINDS[period.kind].avatar} />}
              title={formatPeriodDates(period)}
              subtitle={`${formatMinuteRange(period)} · ${KINDS[period.kind].name}`}
              trailing={
                <IconButton
                  icon="trash-outline"
                  label={`Remove ${describePeriod(period)}`}
                  variant="plain"
                  onPress={() => setPeriodToRemove(period)}
                />
              }
            />
          ))}
        </ListCard>
      )}
      {periodToRemove && (
        <RemovalSheet
          availability={availability}
          period={periodToRemove}
          onClose={() => setPeriodToRemove(null)}
        />
      )}
    </>
  );
}

type RemovalSheetProps = {
  availability: Availability;
  period: OverridePeriod;
  onClose: () => void;
};

function RemovalSheet({ availability, period, onClose }: RemovalSheetProps) {
  const save = useSaveSchedule(availability);
  const { removalTitle, removalEffect } = KINDS[period.kind];
  const overrides = removePeriod(availability.overrides, period);
  return (
    <Sheet title={removalTitle} subtitle={describePeriod(period)} onClose={onClose}>
      <Text>{removalEffect}</Text>
      <SaveScheduleButton
        save={save}
        label="Remove"
        variant="danger"
        onPress={() => save.mutate({ overrides }, { onSuccess: onClose })}
      />
    </Sheet>
  );
}
