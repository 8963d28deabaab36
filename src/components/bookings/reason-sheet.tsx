import { zodResolver } from '@hookform/resolvers/zod';
import { reasonBodySchema } from '@loupe/domain/api/fields';
import type { Refusal } from '@loupe/domain/api/refusal';
import { type PropsWithChildren, useEffect, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { Button, type ButtonProps } from '@/components/ui/button';
import { Chip } from '@/components/ui/chip';
import { Dialog } from '@/components/ui/dialog';
import { ErrorNotice } from '@/components/ui/error-notice';
import { FormTextField } from '@/components/ui/form-text-field';
import { Sheet } from '@/components/ui/sheet';
import { Row } from '@/components/ui/stack';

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
  const [hasTypedText, setHasTypedText] = useState(false);
  const [isConfirmingClose, setIsConfirmingClose] = useState(false);
  return (
    <>
      <Sheet
        title={title}
        subtitle={subtitle}
        hasForm
        onClose={hasTypedText ? () => setIsConfirmingClose(true) : onClose}
      >
        {children}
        <ReasonForm {...formProps} onTypedTextChange={setHasTypedText} />
      </Sheet>
      {isConfirmingClose && (
        <Dialog
          title="Discard your reason?"
          message="What you typed has not been sent."
          confirmButton={{ label: 'Discard', variant: 'danger', onPress: onClose }}
          cancelLabel="Keep editing"
          onCancel={() => setIsConfirmingClose(false)}
        />
      )}
    </>
  );
}

function ReasonForm(
  props: ReasonFormProps & { onTypedTextChange: (hasTypedText: boolean) => void },
) {
  const { commonReasons, hint, submitLabel, refusal, mutation, onSubmit, onTypedTextChange } =
    props;
  const { control, handleSubmit, setValue } = useForm({
    resolver: zodResolver(reasonBodySchema),
    defaultValues: { reason: '' },
  });
  const reason = useWatch({ control, name: 'reason' });
  const selectedReason = commonReasons.find((common) => reason.startsWith(common)) ?? '';
  const typedText = reason.slice(selectedReason.length).replace(/^[.,\s]+/, '');
  const hasTypedText = typedText !== '';
  useEffect(() => onTypedTextChange(hasTypedText), [onTypedTextChange, hasTypedText]);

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
