import { z } from 'zod';

import { idSchema, instantSchema } from '../api/fields';

/** `title` and `body` can reach a lock screen, so they hold no patient name or clinical text. */
export const notificationSchema = z.object({
  id: idSchema,
  type: z.enum(['booking', 'message', 'account', 'payout']),
  title: z.string(),
  body: z.string(),
  /** The app path that the notification opens. */
  targetRoute: z.string(),
  read: z.boolean(),
  createdAt: instantSchema,
});
export type Notification = z.infer<typeof notificationSchema>;
