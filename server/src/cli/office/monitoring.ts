import { auditRoutes } from '@loupe/domain/audit/routes';
import { outboxRoutes } from '@loupe/domain/outbox/routes';
import type { Command } from 'commander';

import { parseWholeNumber } from '../program';
import { callRoute, fetchItems } from './client';
import { formatUtcTime, printLine, printTable } from './output';

const DEFAULT_ROW_COUNT = 50;

export function addMonitoringCommands(program: Command): void {
  program
    .command('webhooks')
    .description('list undelivered platform events and SMS, oldest first')
    .option('--limit <count>', 'the most rows to show', parseWholeNumber, DEFAULT_ROW_COUNT)
    .action(listUndeliveredWebhooks);
  program
    .command('audit')
    .description('list audit events, newest first')
    .option('--id <id>', 'only the events by this user, or about this patient or record')
    .option('--limit <count>', 'the most rows to show', parseWholeNumber, DEFAULT_ROW_COUNT)
    .action(listAuditEvents);
}

async function listUndeliveredWebhooks({ limit }: { limit: number }): Promise<void> {
  const messages = await fetchItems(
    (query) => callRoute(outboxRoutes.listUndelivered, { query }),
    limit,
  );
  const rows = messages.map((message) => ({
    'Webhook id': message.id,
    Event: [message.type, message.bookingId].filter(Boolean).join('\n'),
    Queued: formatUtcTime(message.createdAt),
    Attempts: message.attemptCount,
    'Last error': message.lastError,
  }));
  printTable(rows, 'Everything is delivered.');
  printLimitNotice(rows.length, limit);
}

async function listAuditEvents({ id, limit }: { id?: string; limit: number }): Promise<void> {
  const events = await fetchItems(
    (page) => callRoute(auditRoutes.list, { query: { ...page, id } }),
    limit,
  );
  const rows = events.map(({ createdAt, actorRole, actorId, action, recordIds }) => ({
    Time: formatUtcTime(createdAt),
    Actor: [actorRole, actorId].filter(Boolean).join('\n'),
    Action: action,
    Records: id && recordIds.includes(id) ? id : recordIds.join('\n'),
  }));
  printTable(rows, 'No events match.');
  printLimitNotice(rows.length, limit);
}

function printLimitNotice(rowCount: number, limit: number): void {
  if (rowCount === limit) printLine('There may be more. Raise --limit to see them.');
}
