import { checkFollowUpDate } from '@loupe/domain/prescriptions/rules';
import { addCalendarDays } from '@loupe/domain/time/calendar';
import { formatDate, getWeekdayName } from '@loupe/domain/time/format';
import { useState } from 'react';

import { Chip } from '@/components/ui/chip';
import { ChipScroller } from '@/components/ui/chip-scroller';
import { DateCalendar } from '@/components/ui/date-calendar';
import { Field } from '@/components/ui/field';
import { IconButton } from '@/components/ui/icon-button';
import { Sheet } from '@/components/ui/sheet';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { useDraft, useDraftActions } from '@/data/prescriptions/draft-hooks';
import { useToday } from '@/hooks/use-clock';

const INTERVAL_DAYS = { '1 week': 7, '2 weeks': 14, '4 weeks': 28 };

export function FollowUpField({ bookingId }: { bookingId: string }) {
  const today = useToday();
  const date = useDraft(bookingId, ({ content }) => content.followUpDate);
  const { changeContent } = useDraftActions(bookingId);
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);

  function chooseDate(followUpDate: string | null) {
    changeContent({ followUpDate });
    setIsCalendarOpen(false);
  }

  return (
    <Field label="Follow-up" error={checkFollowUpDate(date, today)?.message}>
      <ChipScroller role="radiogroup" aria-label="Follow-up">
        {Object.entries(INTERVAL_DAYS).map(([label, dayCount]) => {
          const chipDate = addCalendarDays(today, dayCount);
          return (
            <Chip
              key={label}
              label={label}
              isSelected={chipDate === date}
              onPress={() => chooseDate(chipDate)}
            />
          );
        })}
        <Chip
          label="Date"
          icon="calendar-outline"
          aria-label="Choose a follow-up date"
          onPress={() => setIsCalendarOpen(true)}
        />
      </ChipScroller>
      {date && (
        <Row>
          <Column fill>
            <Text weight="medium">{`${getWeekdayName(date)} ${formatDate(date)}`}</Text>
          </Column>
          <IconButton
            icon="close"
            label="Remove the follow-up"
            variant="plain"
            onPress={() => chooseDate(null)}
          />
        </Row>
      )}
      {isCalendarOpen && (
        <Sheet title="Follow-up date" onClose={() => setIsCalendarOpen(false)}>
          <DateCalendar value={date} minDate={today} onChange={chooseDate} />
        </Sheet>
      )}
    </Field>
  );
}
