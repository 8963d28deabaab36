import { MAX_PAGE_SIZE } from '@loupe/domain/api/page';
import { supportRoutes } from '@loupe/domain/support/routes';
import type { ReplyInput, Ticket, TicketInput } from '@loupe/domain/support/schemas';
import { useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';
import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';

import { useToday } from '@/hooks/use-clock';

import { useAccount } from './account-context';
import { createPagedQueryOptions, refreshQueries } from './query-client';
import { NEW_TICKET_DRAFT_ID } from './support-drafts';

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
  const today = useToday();
  return useTicketMutation(NEW_TICKET_DRAFT_ID, async (body: TicketInput) => {
    const idempotencyKey = await deriveIdempotencyKey([today, body]);
    return api.callRoute(supportRoutes.createTicket, { body, idempotencyKey });
  });
}

export function useReplyToTicket({ id, replies }: Ticket) {
  const { api } = useAccount();
  const today = useToday();
  // After a new answer, the same text is a new reply.
  const answerCount = replies.filter(({ from }) => from === 'support').length;
  return useTicketMutation(id, async (body: ReplyInput) => {
    const idempotencyKey = await deriveIdempotencyKey([today, id, answerCount, body]);
    return api.callRoute(supportRoutes.replyToTicket, { params: { id }, body, idempotencyKey });
  });
}

/** Equal parts give an equal key, so a retry makes no duplicate, even after a restart. */
function deriveIdempotencyKey(parts: unknown[]): Promise<string> {
  return digestStringAsync(CryptoDigestAlgorithm.SHA256, JSON.stringify(parts));
}

function useTicketMutation<Body>(draftId: string, mutationFn: (body: Body) => Promise<Ticket>) {
  const { queryClient, supportDrafts } = useAccount();
  return useMutation({
    mutationFn,
    onSuccess(ticket) {
      supportDrafts.setDraft(draftId, {});
      queryClient.setQueryData(getTicketKey(ticket.id), ticket);
      void refreshQueries(queryClient, TICKET_LIST_KEY);
    },
    meta: { showsErrorInline: true },
  });
}
