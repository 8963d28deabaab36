import { z } from 'zod';

import { createCommaListSchema } from '../api/fields';
import { createPageSchema, pageQuerySchema } from '../api/page';
import { defineRoute } from '../api/route';
import {
  faqSchema,
  replyInputSchema,
  ticketInputSchema,
  ticketSchema,
  ticketStatusSchema,
} from './schemas';

const officeTicketQuerySchema = pageQuerySchema.extend({
  status: createCommaListSchema(ticketStatusSchema).optional(),
});
export type OfficeTicketQuery = z.infer<typeof officeTicketQuerySchema>;

export const supportRoutes = {
  listFaqs: defineRoute({
    method: 'get',
    path: '/faqs',
    summary: 'List common questions with their answers',
    roles: ['practitioner'],
    query: pageQuerySchema,
    reply: createPageSchema(faqSchema),
  }),
  listTickets: defineRoute({
    method: 'get',
    path: '/tickets',
    summary: 'List support tickets with their replies, newest first',
    roles: ['practitioner'],
    query: pageQuerySchema,
    reply: createPageSchema(ticketSchema),
  }),
  getTicket: defineRoute({
    method: 'get',
    path: '/tickets/:id',
    summary: 'Read a support ticket',
    roles: ['practitioner'],
    reply: ticketSchema,
  }),
  createTicket: defineRoute({
    method: 'post',
    path: '/tickets',
    summary: 'Open a support ticket',
    roles: ['practitioner'],
    acceptsIdempotencyKey: true,
    body: ticketInputSchema,
    reply: ticketSchema,
  }),
  replyToTicket: defineRoute({
    method: 'post',
    path: '/tickets/:id/reply',
    summary: 'Add to a ticket, which makes it open again',
    roles: ['practitioner'],
    acceptsIdempotencyKey: true,
    body: replyInputSchema,
    reply: ticketSchema,
  }),
  getCrashReportConfig: defineRoute({
    method: 'get',
    path: '/crash-report-config',
    summary: 'Read where the web build sends crash reports',
    roles: [],
    reply: z.object({ sentryDsn: z.string().nullable() }),
  }),
};

export const officeTicketRoutes = {
  list: defineRoute({
    method: 'get',
    path: '/office/tickets',
    summary: 'List support tickets, oldest first',
    roles: ['office'],
    query: officeTicketQuerySchema,
    reply: createPageSchema(ticketSchema),
  }),
  get: defineRoute({
    method: 'get',
    path: '/office/tickets/:id',
    summary: 'Read a support ticket',
    roles: ['office'],
    reply: ticketSchema,
  }),
  reply: defineRoute({
    method: 'post',
    path: '/office/tickets/:id/reply',
    summary: 'Answer a ticket and notify the practitioner',
    roles: ['office'],
    acceptsIdempotencyKey: true,
    body: replyInputSchema,
    reply: ticketSchema,
  }),
  close: defineRoute({
    method: 'post',
    path: '/office/tickets/:id/close',
    summary: 'Close a ticket',
    roles: ['office'],
    reply: ticketSchema,
  }),
};
