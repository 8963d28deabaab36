import { z } from 'zod';

import { createRequiredTextSchema, fileUrlSchema, idSchema, instantSchema } from '../api/fields';

const MAX_MESSAGE_LENGTH = 4000;

export const messageTextSchema = createRequiredTextSchema(MAX_MESSAGE_LENGTH, 'Write a message.');

export const messageSchema = z.object({
  id: idSchema,
  channelId: idSchema,
  /** The message's position in its channel. It starts at 1 and has no gaps. */
  sequence: z.int().positive(),
  from: z.enum(['practitioner', 'patient']),
  clientId: idSchema,
  text: z.string().optional(),
  imageUrl: fileUrlSchema.optional(),
  createdAt: instantSchema,
});
export type Message = z.infer<typeof messageSchema>;

export const outgoingMessageSchema = z
  .object({
    channelId: idSchema,
    /** Chosen by the sender, and repeated on a retry so that the message is stored once. */
    clientId: idSchema,
    text: messageTextSchema.optional(),
    imageUrl: fileUrlSchema.optional(),
  })
  .refine(({ text, imageUrl }) => (text === undefined) !== (imageUrl === undefined), {
    path: ['text'],
    error: 'A message has either text or an image.',
  });
export type OutgoingMessage = z.infer<typeof outgoingMessageSchema>;

export const unreadCountSchema = z.object({ bookingId: idSchema, unreadCount: z.int() });
export type UnreadCount = z.infer<typeof unreadCountSchema>;
