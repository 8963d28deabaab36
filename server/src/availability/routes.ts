import { availabilityRoutes } from '@loupe/domain/availability/routes';

import { implementRoute } from '../http/endpoint';
import { saveSchedule } from './schedule';
import { getAvailability, listOpenSlots } from './slots';

export const availabilityEndpoints = [
  implementRoute(availabilityRoutes.get, (context, { caller, query }) =>
    getAvailability(context, caller.id, query.dayCount),
  ),

  implementRoute(availabilityRoutes.save, (context, { caller, query, body }) => {
    saveSchedule(context, caller.id, body);
    return getAvailability(context, caller.id, query.dayCount);
  }),

  implementRoute(availabilityRoutes.listOpenSlots, (context, { params, query }) =>
    listOpenSlots(context, params.id, query),
  ),
];
