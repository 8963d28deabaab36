import { outboxRoutes } from '@loupe/domain/outbox/routes';

import { implementRoute } from '../http/endpoint';
import { listUndeliveredMessages } from './undelivered';

export const outboxEndpoints = [
  implementRoute(outboxRoutes.listUndelivered, (context, { query }) =>
    listUndeliveredMessages(context, query),
  ),
];
