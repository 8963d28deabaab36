import type { Page, PageQuery } from '@loupe/domain/api/page';
import type { UndeliveredMessage } from '@loupe/domain/outbox/routes';

import type { Context } from '../context';
import { buildPage, getPageParams } from '../db/paging';

type UndeliveredRow = Omit<UndeliveredMessage, 'nextAttemptAt' | 'createdAt'> & {
  nextAttemptAt: number;
  createdAt: number;
};

export function listUndeliveredMessages(
  { db }: Context,
  query: PageQuery,
): Page<UndeliveredMessage> {
  const rows = db.getRows<UndeliveredRow>(
    `SELECT id, COALESCE(payloadJson ->> '$.type', destination) AS type,
       payloadJson ->> '$.data.bookingId' AS bookingId,
       attemptCount, lastError, nextAttemptAt, createdAt
     FROM outbox WHERE (createdAt, id) > (:cursorValue, :cursorId)
     ORDER BY createdAt, id LIMIT +:limit`,
    getPageParams(query, 'ascending'),
  );
  return buildPage(rows, query, (row) => [row.createdAt, row.id], toUndeliveredMessage);
}

function toUndeliveredMessage(row: UndeliveredRow): UndeliveredMessage {
  return {
    ...row,
    nextAttemptAt: new Date(row.nextAttemptAt).toISOString(),
    createdAt: new Date(row.createdAt).toISOString(),
  };
}
