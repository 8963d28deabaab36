import { profileRoutes } from '@loupe/domain/profile/routes';
import { needsSubmission } from '@loupe/domain/profile/rules';
import type { Practitioner, ProfileUpdate } from '@loupe/domain/profile/schemas';
import { queryOptions, useMutation, useQuery } from '@tanstack/react-query';
import { createContext, use } from 'react';

import type { AccountCore } from './account';
import { useAccount } from './account-context';
import { refreshQueries } from './query-client';

export const PROFILE_KEY = ['profile'];

export const ProfileContext = createContext<Practitioner | null>(null);

function createProfileQueryOptions(api: AccountCore['api']) {
  return queryOptions({
    queryKey: PROFILE_KEY,
    queryFn: () => api.callRoute(profileRoutes.get, {}),
  });
}

export function prefetchProfile({ api, queryClient }: AccountCore): void {
  void queryClient.prefetchQuery(createProfileQueryOptions(api));
}

export function useProfileQuery() {
  return useQuery(createProfileQueryOptions(useAccount().api));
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

/** Saves the profile, and submits it for review if it is a draft or was rejected. */
export function useSaveProfile() {
  const { api, queryClient, socket, profileEdits } = useAccount();
  return useMutation({
    async mutationFn(body: ProfileUpdate) {
      const profile = await profileEdits.clearAfterSave(
        api.callRoute(profileRoutes.save, { body }),
      );
      queryClient.setQueryData(PROFILE_KEY, profile);
      // The time zone may have changed, and the reply to a ping carries its offset.
      socket.checkConnection();
      return needsSubmission(profile.status) ? api.callRoute(profileRoutes.submit, {}) : profile;
    },
    onSuccess(profile) {
      queryClient.setQueryData(PROFILE_KEY, profile);
      // The slot length and the time zone affect every slot and every displayed time.
      void refreshQueries(queryClient);
    },
    // The cached revision is stale after a conflict, or after a save whose reply was lost.
    onError: () => void refreshQueries(queryClient, PROFILE_KEY),
    meta: { showsErrorInline: true },
  });
}

export function useTimeZones() {
  const { api } = useAccount();
  return useQuery({
    queryKey: ['time-zones'],
    queryFn: () => api.callRoute(profileRoutes.listTimeZones, {}),
    staleTime: 'static',
    meta: { isTransient: true },
  });
}
