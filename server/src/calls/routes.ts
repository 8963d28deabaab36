import { callRoutes } from '@loupe/domain/calls/routes';

import { implementRoute } from '../http/endpoint';
import { issueCallAccess } from './access';

export const callEndpoints = [
  implementRoute(callRoutes.issueToken, (context, { caller, params }) =>
    issueCallAccess(context, caller, params.id),
  ),
];
