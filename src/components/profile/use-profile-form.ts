import { zodResolver } from '@hookform/resolvers/zod';
import {
  createProfileFormSchema,
  getEditedFields,
  type ProfileFormValues,
  toProfileFormValues,
} from '@loupe/domain/profile/form';
import type { ProfileInput } from '@loupe/domain/profile/schemas';
import { useEffect, useEffectEvent, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';

import { useAccount } from '@/data/account-context';
import { useProfile } from '@/data/profile';
import { loadProfileEdits, storeProfileEdits } from '@/data/profile-edits';
import { useToday } from '@/hooks/use-clock';

export type ProfileForm = UseFormReturn<ProfileFormValues, unknown, ProfileInput>;
export type ProfileControlProps = Pick<ProfileForm, 'control'>;

/** A form that shows the saved profile with the stored edits on top, and stores each new edit. */
export function useProfileForm() {
  const { storage } = useAccount();
  const profile = useProfile();
  const today = useToday();
  const [hasEdits, setHasEdits] = useState(false);
  const savedValues = toProfileFormValues(profile);

  async function loadValues(): Promise<ProfileFormValues> {
    return { ...savedValues, ...(await loadProfileEdits(storage)) };
  }

  const form: ProfileForm = useForm({
    resolver: zodResolver(createProfileFormSchema(profile.currency, today)),
    defaultValues: loadValues,
  });

  const storeEdits = useEffectEvent((values: ProfileFormValues) => {
    const edits = getEditedFields(values, savedValues);
    setHasEdits(Object.keys(edits).length > 0);
    void storeProfileEdits(storage, edits);
  });
  useEffect(
    () =>
      form.subscribe({ formState: { values: true }, callback: ({ values }) => storeEdits(values) }),
    [form],
  );

  // The saved values change after a save, and when a refetch replaces a stale cached profile.
  const savedValuesJson = JSON.stringify(savedValues);
  const reloadValues = useEffectEvent(async () => form.reset(await loadValues()));
  useEffect(() => void reloadValues(), [savedValuesJson]);

  return { form, hasEdits, discardEdits: () => form.reset(savedValues) };
}
