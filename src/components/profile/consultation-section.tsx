import { getCurrencySymbol } from '@loupe/domain/money/format';
import { parseMoney } from '@loupe/domain/money/parse';
import { SLOT_LENGTHS } from '@loupe/domain/profile/schemas';
import { useController, useWatch } from 'react-hook-form';

import { Card } from '@/components/ui/card';
import { Chip } from '@/components/ui/chip';
import { Field } from '@/components/ui/field';
import { FormTextField } from '@/components/ui/form-text-field';
import { Heading } from '@/components/ui/heading';
import { Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { useProfile } from '@/data/profile';
import { useMoneyFormatter } from '@/hooks/use-money-formatter';

import { TimeZoneField } from './time-zone-field';
import type { ProfileControlProps } from './use-profile-form';

export function ConsultationSection({ control }: ProfileControlProps) {
  return (
    <Card>
      <Heading title="Consultations" variant="subheading" />
      <FeeField control={control} />
      <DurationField control={control} />
      <TimeZoneField control={control} />
    </Card>
  );
}

function FeeField({ control }: ProfileControlProps) {
  const { currency } = useProfile();
  const formatMoney = useMoneyFormatter();
  const { amountMinor } = parseMoney(useWatch({ control, name: 'feeMinor' }), currency);
  return (
    <FormTextField
      control={control}
      name="feeMinor"
      label="Consultation fee"
      hint={
        amountMinor
          ? `Patients pay ${formatMoney(amountMinor)} a visit.`
          : 'What patients pay for a visit.'
      }
      leading={<Text color="secondaryText">{getCurrencySymbol(currency)}</Text>}
      inputMode="decimal"
    />
  );
}

function DurationField({ control }: ProfileControlProps) {
  const { field } = useController({ control, name: 'slotMinutes' });
  return (
    <Field label="Duration">
      <Row wrap role="radiogroup" aria-label="Duration">
        {SLOT_LENGTHS.map((minutes) => (
          <Chip
            key={minutes}
            label={`${minutes} min`}
            isSelected={field.value === minutes}
            onPress={() => field.onChange(minutes)}
          />
        ))}
      </Row>
    </Field>
  );
}
