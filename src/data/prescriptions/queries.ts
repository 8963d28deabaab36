import { prescriptionRoutes } from '@loupe/domain/prescriptions/routes';
import type { Prescription } from '@loupe/domain/prescriptions/schemas';
import { useQuery } from '@tanstack/react-query';

import { useAccount } from '../account-context';
import { findCachedPrescription, PRESCRIPTIONS_KEY } from './cache';

export function usePrescription(id: string) {
  const { api, queryClient } = useAccount();
  return useQuery({
    queryKey: [...PRESCRIPTIONS_KEY, 'detail', id],
    queryFn: () => api.callRoute(prescriptionRoutes.get, { params: { id } }),
    initialData: () => findCachedPrescription(queryClient, id),
  });
}

/** This patient's last prescription from another visit. */
export function usePreviousPrescription(bookingId: string): Prescription | null {
  const { api } = useAccount();
  const { data } = useQuery({
    queryKey: [...PRESCRIPTIONS_KEY, 'previous', bookingId],
    queryFn: () => api.callRoute(prescriptionRoutes.getPrevious, { params: { id: bookingId } }),
  });
  return data?.prescription ?? null;
}
