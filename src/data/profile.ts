import { profileRoutes } from '@loupe/domain/profile/routes';
import type { Practitioner } from '@loupe/domain/profile/schemas';
import { useMutation, useQuery } from '@tanstack/react-query';
import { createContext, use } from 'react';

import { useAccount } from './account-context';

export const PROFILE_KEY = ['profile'];

export const ProfileContext = createContext<Practitioner | null>(null);

export function useProfileQuery() {
  const { api } = useAccount();
  return useQuery({ queryKey: PROFILE_KEY, queryFn: () => api.callRoute(profileRoutes.get, {}) });
}

/** The signed-in practitioner. The signed-in layout renders no screen until it has loaded. */
export function useProfile(): Practitioner {
  const profile = use(ProfileContext);
  if (!profile) throw new Error('useProfile was called outside ProfileContext');
  return profile;
}

export function useAcceptTerms() {
  const { api, queryClient } = useAccount();
  return useMutation({
    mutationFn: () => api.callRoute(profileRoutes.acceptTerms, {}),
    onSuccess: (profile) => queryClient.setQueryData(PROFILE_KEY, profile),
  });
}
