import { zodResolver } from '@hookform/resolvers/zod';
import {
  createProfileFormSchema,
  getEditedFields,
  type ProfileFormValues,
  toProfileFormValues,
} from '@loupe/domain/profile/form';
import type { ProfileInput } from '@loupe/domain/profile/schemas';
import { useEffect, useEffectEvent } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useStore } from 'zustand';

import { useAccount } from '@/data/account-context';
import { useProfile } from '@/data/profile';
import { useToday } from '@/hooks/use-clock';

export type ProfileForm = UseFormReturn<ProfileFormValues, unknown, ProfileInput>;
export type ProfileControlProps = Pick<ProfileForm, 'control'>;

/** A form that shows the saved profile with the stored edits on top, and stores each new edit. */
export function useProfileForm() {
  const { store } = useAccount().profileEdits;
  const profile = useProfile();
  const today = useToday();
  const hasEdits = useStore(store, (edits) => Object.keys(edits).length > 0);
  const savedValues = toProfileFormValues(profile);
  const getCurrentValues = (): ProfileFormValues => ({ ...savedValues, ...store.getState() });

  const form: ProfileForm = useForm({
    resolver: zodResolver(createProfileFormSchema(profile.currency, today)),
    defaultValues: getCurrentValues(),
  });

  const storeEdits = useEffectEvent((values: ProfileFormValues) =>
    store.setState(getEditedFields(values, savedValues), true),
  );
  useEffect(
    () =>
      form.subscribe({ formState: { values: true }, callback: ({ values }) => storeEdits(values) }),
    [form],
  );

  // The saved values change after a save, and when a refetch replaces a stale cached profile.
  const savedValuesJson = JSON.stringify(savedValues);
  const resetForm = useEffectEvent(() => form.reset(getCurrentValues()));
  useEffect(() => resetForm(), [savedValuesJson]);

  return { form, hasEdits, discardEdits: () => form.reset(savedValues) };
}
