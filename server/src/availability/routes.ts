import { availabilityRoutes } from '@loupe/domain/availability/routes';

import { implementRoute } from '../http/endpoint';
import { saveSchedule } from './schedule';
import { getAvailability, listOpenSlots } from './slots';

export const availabilityEndpoints = [
  implementRoute(availabilityRoutes.get, (context, { caller }) =>
    getAvailability(context, caller.id),
  ),

  implementRoute(availabilityRoutes.save, (context, { caller, body }) => {
    saveSchedule(context, caller.id, body);
    return getAvailability(context, caller.id);
  }),

  implementRoute(availabilityRoutes.listOpenSlots, (context, { params, query }) =>
    listOpenSlots(context, params.id, query),
  ),
];
