import { useEffect } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';

import { useAccount } from '@/data/account-context';
import { loadSupportDrafts, storeSupportDraft } from '@/data/support-drafts';

/** Restores the form from the stored draft, and stores each edit. */
export function useSupportDraft<Values extends FieldValues>(
  draftId: string,
  { reset, subscribe }: Pick<UseFormReturn<Values>, 'reset' | 'subscribe'>,
): void {
  const { storage } = useAccount();
  useEffect(() => {
    void loadSupportDrafts(storage).then((drafts) => {
      if (drafts[draftId]) reset(drafts[draftId] as Values, { keepDefaultValues: true });
    });
    return subscribe({
      formState: { values: true },
      callback: ({ values }) => void storeSupportDraft(storage, draftId, values),
    });
  }, [storage, draftId, reset, subscribe]);
}
