import { auditRoutes } from '@loupe/domain/audit/routes';

import { implementRoute } from '../http/endpoint';
import { listAuditEvents } from './trail';

export const auditEndpoints = [
  implementRoute(auditRoutes.list, (context, { query }) => listAuditEvents(context, query)),
];
