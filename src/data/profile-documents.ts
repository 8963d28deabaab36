// A failed request refreshes the profile too, because only its reply may have been lost.
import { profileRoutes } from '@loupe/domain/profile/routes';
import type { CredentialDocument, DocumentKind } from '@loupe/domain/profile/schemas';
import { useMutation } from '@tanstack/react-query';

import { openRemotePdf } from '@/lib/remote-pdf';

import { useAccount } from './account-context';
import { PROFILE_KEY } from './profile';
import { refreshQueries } from './query-client';
import { useUpload } from './upload-mutations';
import { uploadFile } from './uploads';

export function useDocumentUpload(kind: DocumentKind) {
  const account = useAccount();
  return useUpload(async (file, options) => {
    try {
      await uploadFile(account, profileRoutes.addDocument, file, { ...options, fields: { kind } });
    } catch (error) {
      void refreshQueries(account.queryClient, PROFILE_KEY);
      throw error;
    }
    await refreshQueries(account.queryClient, PROFILE_KEY);
  });
}

export function useRemoveDocument(id: string) {
  const { api, queryClient } = useAccount();
  return useMutation({
    mutationFn: () => api.callRoute(profileRoutes.removeDocument, { params: { id } }),
    onSuccess: () => refreshQueries(queryClient, PROFILE_KEY),
    onError: () => void refreshQueries(queryClient, PROFILE_KEY),
  });
}

export function useOpenPdf({ fileUrl, kind }: CredentialDocument) {
  const { api, services } = useAccount();
  return useMutation({
    async mutationFn() {
      // A native download reports no HTTP status to retry on, so its token must be valid.
      const accessToken = await api.getValidAccessToken();
      const headers = { Authorization: `Bearer ${accessToken}` };
      await openRemotePdf(services.apiUrl + fileUrl, headers, `${kind}.pdf`);
    },
  });
}
