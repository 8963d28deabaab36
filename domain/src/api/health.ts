import { z } from 'zod';

import { defineRoute } from './route';

export const healthRoute = defineRoute({
  method: 'get',
  path: '/health',
  summary: 'Check that the server is up',
  roles: [],
  reply: z.object({ status: z.literal('ok') }),
});
