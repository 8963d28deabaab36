import { TEXT_LIMITS } from '@loupe/domain/prescriptions/schemas';

import { TextField, type TextFieldProps } from '@/components/ui/text-field';
import { useDraft, useDraftActions } from '@/data/prescriptions/draft-hooks';

import { ClinicalTextField } from '../clinical-text-field';

type DraftTextFieldProps = TextFieldProps & {
  bookingId: string;
  name: 'diagnosis' | 'advice' | 'investigations' | 'notes' | 'correctionReason';
};

export function DraftTextField({ bookingId, name, ...props }: DraftTextFieldProps) {
  const value = useDraft(bookingId, ({ content }) => content[name]);
  const { changeContent } = useDraftActions(bookingId);
  // Only these two hold dosing. In a diagnosis, "HS" is hidradenitis suppurativa.
  const Input = name === 'advice' || name === 'notes' ? ClinicalTextField : TextField;
  return (
    <Input
      {...props}
      value={value}
      maxLength={TEXT_LIMITS[name]}
      onChangeText={(text) => changeContent({ [name]: text })}
    />
  );
}
