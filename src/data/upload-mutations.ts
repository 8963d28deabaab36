import type { Refusal } from '@loupe/domain/api/refusal';
import { fileRoutes } from '@loupe/domain/files/routes';
import { useIsMutating, useMutation } from '@tanstack/react-query';
import { useRoute } from 'expo-router/react-navigation';
import { useEffect, useRef, useState } from 'react';

import type { LocalFile } from '@/lib/local-file';
import { deleteTemporaryFile } from '@/lib/temporary-file';

import { useAccount } from './account-context';
import { uploadFile, type UploadOptions } from './uploads';

const UPLOAD_PENDING = { code: 'upload_pending', message: 'Wait for the upload to finish.' };

/** Resolves to null if the user cancels. */
export type PickFile = () => Promise<LocalFile | null>;

type SendFile = (file: LocalFile, options: UploadOptions) => Promise<void>;

export type Upload = ReturnType<typeof useUpload>;

function useScreenUploadKey() {
  return ['upload', useRoute().key];
}

/** Picks and uploads a file. Unmounting aborts the upload. */
export function useUpload(sendFile: SendFile) {
  const [file, setFile] = useState<LocalFile | null>(null);
  const [progress, setProgress] = useState(0);
  const abortControllerRef = useRef<AbortController>(null);
  useEffect(() => () => abortControllerRef.current?.abort(), []);
  // The picked file is unencrypted, so it lives only as long as a retry could need it.
  useEffect(() => (file ? () => deleteTemporaryFile(file) : undefined), [file]);

  const { mutate, isPending, error } = useMutation({
    mutationKey: useScreenUploadKey(),
    async mutationFn(pickFile: PickFile) {
      abortControllerRef.current = new AbortController();
      const { signal } = abortControllerRef.current;
      setProgress(0);
      const pickedFile = await pickFile();
      setFile(pickedFile);
      try {
        if (pickedFile) await sendFile(pickedFile, { signal, onProgress: setProgress });
      } catch (error) {
        if (!signal.aborted) throw error;
      }
      setFile(null);
    },
    meta: { showsErrorInline: true },
  });
  const retryUpload = () => mutate(async () => file);
  return { startUpload: mutate, retryUpload, isPending, error, file, progress };
}

export function useImageUpload(onUploaded: (url: string) => void) {
  const account = useAccount();
  return useUpload(async (file, options) => {
    const { url } = await uploadFile(account, fileRoutes.upload, file, options);
    onUploaded(url);
  });
}

/** Keeps a form from being sent without the file that is still uploading. */
export function useUploadRefusal(): Refusal | null {
  return useIsMutating({ mutationKey: useScreenUploadKey() }) > 0 ? UPLOAD_PENDING : null;
}
