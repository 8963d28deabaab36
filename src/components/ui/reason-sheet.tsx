import { zodResolver } from '@hookform/resolvers/zod';
import { reasonBodySchema } from '@loupe/domain/api/fields';
import type { Refusal } from '@loupe/domain/api/refusal';
import type { PropsWithChildren } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { Button, type ButtonProps } from './button';
import { Chip } from './chip';
import { ErrorNotice } from './error-notice';
import { FormSheet, useReportUnsavedText } from './form-sheet';
import { FormTextField } from './form-text-field';
import { Row } from './stack';

type ReasonFormProps = {
  commonReasons: string[];
  hint: string;
  submitLabel: string;
  submitVariant?: ButtonProps['variant'];
  refusal: Refusal | null;
  mutation?: { isPending: boolean; error: Error | null };
  onSubmit: (reason: string) => void;
};

type ReasonSheetProps = PropsWithChildren<ReasonFormProps> & {
  title: string;
  subtitle: string;
  onClose: () => void;
};

/** Asks for the reason that an action needs. `children` appear above the reasons. */
export function ReasonSheet({
  title,
  subtitle,
  onClose,
  children,
  ...formProps
}: ReasonSheetProps) {
  return (
    <FormSheet title={title} subtitle={subtitle} onClose={onClose}>
      {children}
      <ReasonForm {...formProps} />
    </FormSheet>
  );
}

function ReasonForm(props: ReasonFormProps) {
  const { commonReasons, hint, submitLabel, refusal, mutation, onSubmit } = props;
  const { control, handleSubmit, setValue } = useForm({
    resolver: zodResolver(reasonBodySchema),
    defaultValues: { reason: '' },
  });
  const reason = useWatch({ control, name: 'reason' });
  const selectedReason = commonReasons.find((common) => reason.startsWith(common)) ?? '';
  const typedText = reason.slice(selectedReason.length).replace(/^[.,\s]+/, '');
  useReportUnsavedText(typedText !== '');

  const selectReason = (common: string) =>
    setValue('reason', `${common}. ${typedText}`, { shouldValidate: true });
  const submitForm = handleSubmit((values) => onSubmit(values.reason));

  return (
    <>
      <Row wrap role="radiogroup" aria-label="Common reasons">
        {commonReasons.map((common) => (
          <Chip
            key={common}
            label={common}
            isSelected={common === selectedReason}
            onPress={() => selectReason(common)}
          />
        ))}
      </Row>
      <FormTextField control={control} name="reason" label="Reason" hint={hint} multiline />
      <ErrorNotice error={mutation?.error ?? null} />
      <Button
        label={submitLabel}
        variant={props.submitVariant ?? 'danger'}
        refusal={mutation?.isPending ? null : refusal}
        isLoading={mutation?.isPending}
        onPress={() => void submitForm()}
      />
    </>
  );
}
