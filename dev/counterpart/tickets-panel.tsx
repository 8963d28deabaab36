import { MAX_PAGE_SIZE } from '@loupe/domain/api/page';
import { officeTicketRoutes } from '@loupe/domain/support/routes';
import type { Ticket } from '@loupe/domain/support/schemas';
import { useQuery } from '@tanstack/react-query';

import { callAsOffice, openFileAsOffice } from './api';
import { ActionButton, ActionForm, Panel, StatusTag } from './controls';

const LIST_QUERY = { status: 'open,answered', limit: MAX_PAGE_SIZE };

export function TicketsPanel() {
  const { data: tickets = [] } = useQuery({
    queryKey: ['tickets'],
    queryFn: () => callAsOffice(officeTicketRoutes.list, { query: LIST_QUERY }),
    select: ({ items }) => items,
  });
  return (
    <Panel title="Support: tickets">
      {tickets.length === 0 && <small>No tickets to answer.</small>}
      <ul>
        {tickets.map((ticket) => (
          <TicketItem key={ticket.id} ticket={ticket} />
        ))}
      </ul>
    </Panel>
  );
}

function TicketItem({ ticket }: { ticket: Ticket }) {
  const { id, practitioner, attachmentUrl, replies } = ticket;
  const params = { id };
  const sendReply = (text: string) =>
    callAsOffice(officeTicketRoutes.reply, { params, body: { text } });
  const closeTicket = () => callAsOffice(officeTicketRoutes.close, { params });

  return (
    <li className="stack" aria-label={ticket.subject}>
      <div className="row">
        <strong>{ticket.subject}</strong> <StatusTag status={ticket.status} />
        <small>
          {practitioner.name || practitioner.phone} · {ticket.category}
        </small>
      </div>
      <p>{ticket.message}</p>
      {replies.map(({ from, text }, index) => (
        <p key={index}>
          <small>{from}:</small> {text}
        </p>
      ))}
      <ActionForm
        key={replies.length}
        submitLabel="Reply"
        action={(getValue) => sendReply(getValue('text'))}
      >
        <textarea name="text" aria-label="Answer" />
      </ActionForm>
      <div className="row">
        {attachmentUrl && (
          <ActionButton label="View screenshot" action={() => openFileAsOffice(attachmentUrl)} />
        )}
        <ActionButton label="Close ticket" action={closeTicket} />
      </div>
    </li>
  );
}
