import { z } from 'zod';

import { idSchema, instantSchema } from '../api/fields';
import { createPageSchema, pageQuerySchema } from '../api/page';
import { defineRoute } from '../api/route';
import { officeWithdrawalSchema } from './schemas';

export const MAX_BATCH_SIZE = 1000;

/** The withdrawals that one export claimed. */
const payoutBatchSchema = z.object({
  id: idSchema,
  withdrawalCount: z.int(),
  /** How many are neither paid nor failed. */
  processingCount: z.int(),
  totalMinor: z.int(),
  currency: z.string(),
  createdAt: instantSchema,
});
export type PayoutBatch = z.infer<typeof payoutBatchSchema>;

const payoutBatchDetailSchema = payoutBatchSchema.extend({
  /** What is still to be paid: in processing, and not of a suspended practitioner. */
  items: z.array(officeWithdrawalSchema),
});
export type PayoutBatchDetail = z.infer<typeof payoutBatchDetailSchema>;

export const payoutBatchRoutes = {
  create: defineRoute({
    method: 'post',
    path: '/office/payout-batches',
    summary: "Move the requested withdrawals to processing, except suspended practitioners'",
    roles: ['office'],
    reply: payoutBatchDetailSchema,
  }),
  listOpen: defineRoute({
    method: 'get',
    path: '/office/payout-batches',
    summary: 'List the batches that still have a withdrawal in processing, oldest first',
    roles: ['office'],
    query: pageQuerySchema,
    reply: createPageSchema(payoutBatchSchema),
  }),
  get: defineRoute({
    method: 'get',
    path: '/office/payout-batches/:id',
    summary: 'Read a batch with the withdrawals that are still to be paid',
    roles: ['office'],
    reply: payoutBatchDetailSchema,
  }),
};
