import { getCurrencySymbol } from '@loupe/domain/money/format';
import { parseMoney } from '@loupe/domain/money/parse';
import { SLOT_LENGTHS } from '@loupe/domain/profile/schemas';
import { useWatch } from 'react-hook-form';

import { FormChipField } from '@/components/ui/form-chip-field';
import { FormTextField } from '@/components/ui/form-text-field';
import { Text } from '@/components/ui/text';
import { useProfile } from '@/data/profile';
import { useMoneyFormatter } from '@/hooks/use-money-formatter';

import { SectionCard } from './section-card';
import { TimeZoneField } from './time-zone-field';
import type { ProfileControlProps } from './use-profile-form';

export function ConsultationSection({ control }: ProfileControlProps) {
  return (
    <SectionCard title="Consultations" description="A change applies to new requests only.">
      <FeeField control={control} />
      <FormChipField
        control={control}
        name="slotMinutes"
        label="Duration"
        options={SLOT_LENGTHS}
        formatOption={(minutes) => `${minutes} min`}
      />
      <TimeZoneField control={control} />
    </SectionCard>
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
