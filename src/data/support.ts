import { MAX_PAGE_SIZE } from '@loupe/domain/api/page';
import { supportRoutes } from '@loupe/domain/support/routes';
import type { ReplyInput, Ticket, TicketInput } from '@loupe/domain/support/schemas';
import { useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useRef } from 'react';

import { useAccount } from './account-context';
import { createPagedQueryOptions, refreshQueries } from './query-client';
import { NEW_TICKET_DRAFT_ID, storeSupportDraft } from './support-drafts';

const TICKET_LIST_KEY = ['tickets', 'list'];

function getTicketKey(id: string) {
  return ['tickets', 'detail', id];
}

/** Every FAQ, so that search works offline. */
export function useFaqs() {
  const { api } = useAccount();
  return useQuery({
    queryKey: ['faqs'],
    queryFn: () => api.callRoute(supportRoutes.listFaqs, { query: { limit: MAX_PAGE_SIZE } }),
    select: ({ items }) => items,
  });
}

export function useTickets() {
  const { api } = useAccount();
  return useInfiniteQuery(
    createPagedQueryOptions(TICKET_LIST_KEY, (cursor) =>
      api.callRoute(supportRoutes.listTickets, { query: { cursor } }),
    ),
  );
}

export function useTicket(id: string) {
  const { api } = useAccount();
  const listedTicket = useTickets().data?.find((ticket) => ticket.id === id);
  return useQuery({
    queryKey: getTicketKey(id),
    queryFn: () => api.callRoute(supportRoutes.getTicket, { params: { id } }),
    placeholderData: listedTicket,
  });
}

export function useCreateTicket() {
  const { api } = useAccount();
  return useTicketMutation(NEW_TICKET_DRAFT_ID, (body: TicketInput, idempotencyKey) =>
    api.callRoute(supportRoutes.createTicket, { body, idempotencyKey }),
  );
}

export function useReplyToTicket(id: string) {
  const { api } = useAccount();
  return useTicketMutation(id, (body: ReplyInput, idempotencyKey) =>
    api.callRoute(supportRoutes.replyToTicket, { params: { id }, body, idempotencyKey }),
  );
}

/** A retry of the same body reuses its key, so a lost reply cannot cause a duplicate. */
function useTicketMutation<Body>(
  draftId: string,
  sendRequest: (body: Body, key: string) => Promise<Ticket>,
) {
  const { queryClient, storage } = useAccount();
  const attemptRef = useRef<{ bodyJson: string; key: string }>(null);
  return useMutation({
    meta: { showsErrorInline: true },
    mutationFn(body: Body) {
      const bodyJson = JSON.stringify(body);
      if (attemptRef.current?.bodyJson !== bodyJson) {
        attemptRef.current = { bodyJson, key: randomUUID() };
      }
      return sendRequest(body, attemptRef.current.key);
    },
    onSuccess(ticket) {
      attemptRef.current = null;
      void storeSupportDraft(storage, draftId, {});
      queryClient.setQueryData(getTicketKey(ticket.id), ticket);
      void refreshQueries(queryClient, TICKET_LIST_KEY);
    },
  });
}
