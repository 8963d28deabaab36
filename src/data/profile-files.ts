import { fileRoutes } from '@loupe/domain/files/routes';
import { profileRoutes } from '@loupe/domain/profile/routes';
import type { CredentialDocument, DocumentKind } from '@loupe/domain/profile/schemas';
import { useIsMutating, useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import type { LocalFile } from '@/lib/local-file';
import { openRemotePdf } from '@/lib/remote-pdf';
import { deleteTemporaryFile } from '@/lib/temporary-file';

import { useAccount } from './account-context';
import { PROFILE_KEY } from './profile';
import { refreshQueries } from './query-client';
import { uploadFile } from './uploads';

const UPLOAD_KEY = ['profile-upload'];

/** Resolves to null if the user cancels. */
export type PickFile = () => Promise<LocalFile | null>;

type SendFile = (file: LocalFile, onProgress: (fraction: number) => void) => Promise<void>;

export type ProfileUpload = ReturnType<typeof useUpload>;

function useUpload(sendFile: SendFile) {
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

export function useDocumentUpload(kind: DocumentKind) {
  const account = useAccount();
  return useUpload(async (file, onProgress) => {
    await uploadFile(account, profileRoutes.addDocument, file, { fields: { kind }, onProgress });
    await refreshQueries(account.queryClient, PROFILE_KEY);
  });
}

export function useIsUploading(): boolean {
  return useIsMutating({ mutationKey: UPLOAD_KEY }) > 0;
}

export function useRemoveDocument(id: string) {
  const { api, queryClient } = useAccount();
  return useMutation({
    mutationFn: () => api.callRoute(profileRoutes.removeDocument, { params: { id } }),
    onSuccess: () => refreshQueries(queryClient, PROFILE_KEY),
  });
}

export function useOpenPdf({ fileUrl, kind }: CredentialDocument) {
  const { api, services } = useAccount();
  return useMutation({
    async mutationFn() {
      // A native download reports no HTTP status to retry on, so it starts with a new token.
      const accessToken = await api.refreshAccessToken(api.getAccessToken());
      const headers = { Authorization: `Bearer ${accessToken}` };
      await openRemotePdf(services.apiUrl + fileUrl, headers, `${kind}.pdf`);
    },
  });
}
