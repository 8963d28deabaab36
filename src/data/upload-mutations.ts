import type { Refusal } from '@loupe/domain/api/refusal';
import { fileRoutes } from '@loupe/domain/files/routes';
import { useIsMutating, useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import type { LocalFile } from '@/lib/local-file';
import { deleteTemporaryFile } from '@/lib/temporary-file';

import { useAccount } from './account-context';
import { uploadFile } from './uploads';

const UPLOAD_KEY = ['upload'];
const UPLOAD_PENDING = { code: 'upload_pending', message: 'Wait for the upload to finish.' };

/** Resolves to null if the user cancels. */
export type PickFile = () => Promise<LocalFile | null>;

type SendFile = (file: LocalFile, onProgress: (fraction: number) => void) => Promise<void>;

export type Upload = ReturnType<typeof useUpload>;

export function useUpload(sendFile: SendFile) {
  const [file, setFile] = useState<LocalFile | null>(null);
  const [progress, setProgress] = useState(0);
  // The picked file is unencrypted, so it lives only as long as a retry could need it.
  useEffect(() => (file ? () => deleteTemporaryFile(file) : undefined), [file]);

  const { mutate, isPending, error } = useMutation({
    mutationKey: UPLOAD_KEY,
    async mutationFn(pickFile: PickFile) {
      setProgress(0);
      const pickedFile = await pickFile();
      setFile(pickedFile);
      if (pickedFile) await sendFile(pickedFile, setProgress);
      setFile(null);
    },
    meta: { showsErrorInline: true },
  });
  const retryUpload = () => mutate(async () => file);
  return { startUpload: mutate, retryUpload, isPending, error, file, progress };
}

export function useImageUpload(onUploaded: (url: string) => void) {
  const account = useAccount();
  return useUpload(async (file, onProgress) => {
    const { url } = await uploadFile(account, fileRoutes.upload, file, { onProgress });
    onUploaded(url);
  });
}

/** Keeps a form from being sent without the file that is still uploading. */
export function useUploadRefusal(): Refusal | null {
  return useIsMutating({ mutationKey: UPLOAD_KEY }) > 0 ? UPLOAD_PENDING : null;
}
