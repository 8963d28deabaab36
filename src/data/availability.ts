import { availabilityRoutes } from '@loupe/domain/availability/routes';
import type { Availability, Schedule } from '@loupe/domain/availability/schemas';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';

import { useToday } from '@/hooks/use-clock';

import { useAccount } from './account-context';
import { AVAILABILITY_KEY } from './bookings/cache';

const PREVIEW_QUERY = { dayCount: 14 };

export function useAvailability() {
  const { api } = useAccount();
  const isFocused = useIsFocused();
  const today = useToday();
  const query = useQuery({
    queryKey: AVAILABILITY_KEY,
    queryFn: () => api.callRoute(availabilityRoutes.get, { query: PREVIEW_QUERY }),
    // A hidden tab stays mounted, and would download every slot again on each booking event.
    subscribed: isFocused,
  });

  // No event reports midnight, when a new day joins the preview.
  const { data, refetch } = query;
  const isFromEarlierDay = (data?.dates[0] ?? today) < today;
  useEffect(() => {
    if (isFocused && isFromEarlierDay) void refetch();
  }, [isFocused, isFromEarlierDay, refetch]);
  return query;
}

/** Replaces the rules or the overrides of `availability`, and keeps the other. */
export function useSaveSchedule({ rules, overrides, revision }: Availability) {
  const { api, queryClient } = useAccount();
  return useMutation({
    mutationFn: (changes: Partial<Schedule>) =>
      api.callRoute(availabilityRoutes.save, {
        query: PREVIEW_QUERY,
        body: { ...omitIds({ rules, overrides, ...changes }), baseRevision: revision },
      }),
    async onSuccess(availability) {
      await queryClient.cancelQueries({ queryKey: AVAILABILITY_KEY });
      queryClient.setQueryData(AVAILABILITY_KEY, availability);
    },
    // The cached revision is stale after a conflict, or after a save whose reply was lost.
    onError: () => void queryClient.invalidateQueries({ queryKey: AVAILABILITY_KEY }),
    meta: { showsErrorInline: true },
  });
}

/** The server ignores ids, and they would more than double the size of the request. */
function omitIds({ rules, overrides }: Schedule): Schedule {
  return {
    rules: rules.map(({ weekday, startMin, endMin }) => ({ weekday, startMin, endMin })),
    overrides: overrides.map(({ date, kind, startMin, endMin }) => ({
      date,
      kind,
      startMin,
      endMin,
    })),
  };
}
