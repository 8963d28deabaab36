import { useEffect } from 'react';
import { type DefaultValues, type FieldValues, type Resolver, useForm } from 'react-hook-form';

import { useAccount } from '@/data/account-context';

/** A form that starts from the stored draft named `draftId`, and stores each edit in it. */
export function useSupportForm<Values extends FieldValues, Output>(
  draftId: string,
  resolver: Resolver<Values, unknown, Output>,
  blankValues: DefaultValues<Values>,
) {
  const { getDraft, setDraft } = useAccount().supportDrafts;
  const form = useForm({ resolver, defaultValues: { ...blankValues, ...getDraft(draftId) } });
  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ values }) => setDraft(draftId, values),
      }),
    [form, draftId, setDraft],
  );
  return form;
}
