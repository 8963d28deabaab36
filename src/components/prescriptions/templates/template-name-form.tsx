import { zodResolver } from '@hookform/resolvers/zod';
import { templateNameSchema } from '@loupe/domain/prescriptions/schemas';
import { useForm } from 'react-hook-form';

import { getErrorMessage } from '@/api/errors';
import { Button } from '@/components/ui/button';
import { useReportUnsavedText } from '@/components/ui/form-sheet';
import { FormTextField } from '@/components/ui/form-text-field';
import { useOfflineRefusal } from '@/data/network';

type TemplateNameFormProps = {
  label: string;
  hint?: string;
  initialName?: string;
  submitLabel: string;
  onSubmit: (name: string) => Promise<unknown>;
};

export function TemplateNameForm(props: TemplateNameFormProps) {
  const { label, hint, initialName = '', submitLabel, onSubmit } = props;
  const offlineRefusal = useOfflineRefusal('change your templates');
  const { control, handleSubmit, reset, setError, formState } = useForm({
    resolver: zodResolver(templateNameSchema),
    defaultValues: { name: initialName },
  });
  useReportUnsavedText(formState.isDirty);

  const submitForm = handleSubmit(async ({ name }) => {
    try {
      await onSubmit(name);
      reset();
    } catch (error) {
      setError('name', { message: getErrorMessage(error) });
    }
  });

  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label={label}
        hint={hint}
        onSubmitEditing={() => void submitForm()}
      />
      <Button
        label={submitLabel}
        size="compact"
        refusal={offlineRefusal}
        isLoading={formState.isSubmitting}
        onPress={() => void submitForm()}
      />
    </>
  );
}
