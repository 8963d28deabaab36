import { defineRoute } from '../api/route';
import { walletSchema } from './schemas';

export const walletRoutes = {
  get: defineRoute({
    method: 'get',
    path: '/wallet',
    summary: 'Read the balances',
    roles: ['practitioner'],
    reply: walletSchema,
  }),
};
