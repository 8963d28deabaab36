import { z } from 'zod';

export const walletSchema = z.object({
  currency: z.string(),
  availableMinor: z.int(),
  /** After commission. */
  pendingMinor: z.int(),
  /** After commission and refunds. */
  lifetimeMinor: z.int(),
});
export type Wallet = z.infer<typeof walletSchema>;
