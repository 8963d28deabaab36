import type { TimeZoneOption } from '@loupe/domain/profile/schemas';
import { formatTimeZone, searchTimeZones } from '@loupe/domain/profile/time-zones';
import { useState } from 'react';
import { useController } from 'react-hook-form';

import { ListRow } from '@/components/ui/list-row';
import { PickerField } from '@/components/ui/picker-field';
import { QueryView } from '@/components/ui/query-view';
import { SearchField } from '@/components/ui/search-field';
import { Sheet } from '@/components/ui/sheet';
import { Column } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { useTimeZones } from '@/data/profile';
import { getDeviceTimeZone } from '@/lib/time-zone';

import type { ProfileControlProps } from './use-profile-form';

const MAX_RESULT_COUNT = 20;

export function TimeZoneField({ control }: ProfileControlProps) {
  const { value, onChange } = useController({ control, name: 'timeZone' }).field;
  const [isOpen, setIsOpen] = useState(false);

  function selectTimeZone(timeZone: string) {
    onChange(timeZone);
    setIsOpen(false);
  }

  return (
    <>
      <PickerField
        label="Time zone"
        valueText={formatTimeZone(value)}
        hint="Your hours and visit times follow it, wherever you are."
        icon="chevron-down"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title="Time zone" onClose={() => setIsOpen(false)}>
          <TimeZoneSearch onSelect={selectTimeZone} />
        </Sheet>
      )}
    </>
  );
}

type SelectionProps = { onSelect: (timeZone: string) => void };

function TimeZoneSearch({ onSelect }: SelectionProps) {
  const query = useTimeZones();
  const [searchText, setSearchText] = useState('');
  const deviceOption = { id: getDeviceTimeZone(), name: "This phone's time zone" };
  return (
    <>
      <SearchField label="Search by city or zone" value={searchText} onChangeText={setSearchText} />
      {searchText.trim() === '' ? (
        <TimeZoneList options={[deviceOption]} onSelect={onSelect} />
      ) : (
        <QueryView query={query} skeleton={['field', 'field']}>
          {({ timeZones }) => (
            <TimeZoneList options={searchTimeZones(timeZones, searchText)} onSelect={onSelect} />
          )}
        </QueryView>
      )}
    </>
  );
}

function TimeZoneList({ options, onSelect }: SelectionProps & { options: TimeZoneOption[] }) {
  if (options.length === 0) {
    return <Text color="secondaryText">No match. Try your country or its largest city.</Text>;
  }
  return (
    <Column>
      {options.slice(0, MAX_RESULT_COUNT).map(({ id, name }) => (
        <ListRow key={id} title={formatTimeZone(id)} subtitle={name} onPress={() => onSelect(id)} />
      ))}
      {options.length > MAX_RESULT_COUNT && (
        <Text color="secondaryText">Keep typing to see the rest.</Text>
      )}
    </Column>
  );
}
