import { prescriptionLibraryRoutes } from '@loupe/domain/prescriptions/routes';
import type { TemplateInput } from '@loupe/domain/prescriptions/schemas';
import { queryOptions, useMutation, useQuery } from '@tanstack/react-query';

import type { AccountCore } from '../account';
import { useAccount } from '../account-context';
import { refreshQueries } from '../query-client';
import { PRESCRIPTIONS_KEY } from './cache';

const LIBRARY_KEY = [...PRESCRIPTIONS_KEY, 'library'];

function createLibraryQueryOptions(api: AccountCore['api']) {
  return queryOptions({
    queryKey: LIBRARY_KEY,
    queryFn: () => api.callRoute(prescriptionLibraryRoutes.get, {}),
  });
}

/** Loads the library before the editor needs it, because by then the phone may be offline. */
export function prefetchPrescriptionLibrary({ api, queryClient }: AccountCore): void {
  void queryClient.prefetchQuery(createLibraryQueryOptions(api));
}

export function usePrescriptionLibrary() {
  return useQuery(createLibraryQueryOptions(useAccount().api));
}

function useTemplateMutation<Variables>(mutationFn: (variables: Variables) => Promise<unknown>) {
  const { queryClient } = useAccount();
  return useMutation({
    mutationFn,
    meta: { showsErrorInline: true },
    onSuccess: () => refreshQueries(queryClient, LIBRARY_KEY),
  });
}

export function useCreateTemplate() {
  const { api } = useAccount();
  return useTemplateMutation((body: TemplateInput) =>
    api.callRoute(prescriptionLibraryRoutes.createTemplate, { body }),
  );
}

export function useRenameTemplate(id: string) {
  const { api } = useAccount();
  return useTemplateMutation((body: { name: string }) =>
    api.callRoute(prescriptionLibraryRoutes.renameTemplate, { params: { id }, body }),
  );
}

export function useDeleteTemplate(id: string) {
  const { api } = useAccount();
  return useTemplateMutation<void>(() =>
    api.callRoute(prescriptionLibraryRoutes.deleteTemplate, { params: { id } }),
  );
}
