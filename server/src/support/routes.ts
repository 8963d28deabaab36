import { officeTicketRoutes, supportRoutes } from '@loupe/domain/support/routes';

import { implementRoute } from '../http/endpoint';
import { listFaqs } from './faqs';
import { closeTicket, createTicket, replyToTicket } from './ticket-actions';
import { getTicket, listOfficeTickets, listTickets } from './ticket-queries';

export const supportEndpoints = [
  implementRoute(supportRoutes.listFaqs, (context, { query }) => listFaqs(context, query)),

  implementRoute(supportRoutes.listTickets, (context, { caller, query }) =>
    listTickets(context, caller.id, query),
  ),

  implementRoute(supportRoutes.createTicket, (context, { caller, body, idempotencyKey }) =>
    createTicket(context, caller.id, body, idempotencyKey),
  ),

  ...[supportRoutes.getTicket, officeTicketRoutes.get].map((route) =>
    implementRoute(route, (context, { caller, params }) => getTicket(context, caller, params.id)),
  ),

  ...[supportRoutes.replyToTicket, officeTicketRoutes.reply].map((route) =>
    implementRoute(route, (context, { caller, params, body, idempotencyKey }) =>
      replyToTicket(context, caller, { ticketId: params.id, text: body.text }, idempotencyKey),
    ),
  ),

  implementRoute(officeTicketRoutes.list, (context, { query }) =>
    listOfficeTickets(context, query),
  ),

  implementRoute(officeTicketRoutes.close, (context, { caller, params }) =>
    closeTicket(context, caller, params.id),
  ),

  implementRoute(supportRoutes.getCrashReportConfig, ({ config }) => ({
    sentryDsn: config.sentryDsn ?? null,
  })),
];
