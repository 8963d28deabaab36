import { defineRoute } from '../api/route';
import { callAccessSchema } from './schemas';

export const callRoutes = {
  issueToken: defineRoute({
    method: 'post',
    path: '/bookings/:id/call-token',
    summary: 'Get a room token and TURN credentials, during the join window',
    roles: ['practitioner', 'patient'],
    reply: callAccessSchema,
  }),
};
