import { officeTicketRoutes } from '@loupe/domain/support/routes';
import type { Ticket } from '@loupe/domain/support/schemas';
import type { Command } from 'commander';

import { callRoute, fetchItems } from './client';
import { downloadFile } from './downloads';
import { formatUtcTime, printFields, printLine, printTable } from './output';
import { addRecordCommand } from './record-command';

export function addTicketCommands(program: Command): void {
  const group = program.command('tickets').description("answer practitioners' support tickets");
  group
    .command('list')
    .description('list tickets, oldest first')
    .option('--status <list>', 'any of open,answered,closed', 'open')
    .action(listTickets);
  addRecordCommand(
    group,
    'show',
    'show a ticket with its replies, and download its screenshot',
  ).action(showTicket);
  addRecordCommand(group, 'reply', 'answer a ticket and notify the practitioner')
    .argument('<text>', 'the answer')
    .action(async (id: string, text: string) =>
      printStatus(await callRoute(officeTicketRoutes.reply, { params: { id }, body: { text } })),
    );
  addRecordCommand(group, 'close', 'close a ticket').action(async (id: string) =>
    printStatus(await callRoute(officeTicketRoutes.close, { params: { id } })),
  );
}

async function listTickets({ status }: { status: string }): Promise<void> {
  const tickets = await fetchItems((page) =>
    callRoute(officeTicketRoutes.list, { query: { ...page, status } }),
  );
  const rows = tickets.map((ticket) => ({
    Id: ticket.id,
    Opened: formatUtcTime(ticket.createdAt),
    From: ticket.practitioner.name || ticket.practitioner.phone,
    Subject: ticket.subject,
    Status: ticket.status,
  }));
  printTable(rows, 'No tickets match.');
}

async function showTicket(id: string): Promise<void> {
  const { practitioner, ...ticket } = await callRoute(officeTicketRoutes.get, { params: { id } });
  printFields({
    From: `${practitioner.name} ${practitioner.phone} (${practitioner.id})`,
    Opened: formatUtcTime(ticket.createdAt),
    Status: ticket.status,
    Category: ticket.category,
    Subject: ticket.subject,
    Message: ticket.message,
    Screenshot: ticket.attachmentUrl && (await downloadFile(ticket.attachmentUrl, 'screenshot')),
  });
  for (const { from, at, text } of ticket.replies) {
    printLine('');
    printFields({ From: `${from}, ${formatUtcTime(at)}`, Reply: text });
  }
}

function printStatus({ subject, status }: Ticket): void {
  printLine(`"${subject}" is ${status}.`);
}
