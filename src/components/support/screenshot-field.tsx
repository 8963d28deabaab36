import { fileRoutes } from '@loupe/domain/files/routes';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { getErrorMessage } from '@/api/errors';
import { Button } from '@/components/ui/button';
import { Field } from '@/components/ui/field';
import { TextButton } from '@/components/ui/text-button';
import { useAccount } from '@/data/account-context';
import { useOfflineRefusal } from '@/data/network';
import { uploadFile } from '@/data/uploads';
import { pickImage } from '@/lib/image-picker';

import { Screenshot } from './screenshot';

/** The mutation's `data` is the uploaded file's URL, or null if the user closed the picker. */
export function useScreenshotUpload() {
  const account = useAccount();
  const [progress, setProgress] = useState<number | null>(null);
  const mutation = useMutation({
    meta: { showsErrorInline: true },
    async mutationFn() {
      const file = await pickImage();
      if (!file) return null;
      setProgress(0);
      return (await uploadFile(account, fileRoutes.upload, file, { onProgress: setProgress })).url;
    },
    onSettled: () => setProgress(null),
  });
  return { mutation, progress };
}

export function ScreenshotField({ mutation, progress }: ReturnType<typeof useScreenshotUpload>) {
  const offlineRefusal = useOfflineRefusal('add a screenshot');
  return (
    <Field
      label="Screenshot (optional)"
      hint="Crop out patient names and photos first."
      error={mutation.error ? getErrorMessage(mutation.error) : undefined}
    >
      {mutation.data ? (
        <>
          <Screenshot url={mutation.data} />
          <TextButton label="Remove screenshot" icon="trash-outline" onPress={mutation.reset} />
        </>
      ) : (
        <Button
          label={
            progress === null ? 'Add a screenshot' : `Uploading ${Math.round(progress * 100)}%`
          }
          variant="tinted"
          size="compact"
          icon="image-outline"
          refusal={offlineRefusal}
          isLoading={mutation.isPending}
          onPress={mutation.mutate}
        />
      )}
    </Field>
  );
}
