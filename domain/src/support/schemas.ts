import { z } from 'zod';

import { createRequiredTextSchema, fileUrlSchema, idSchema, instantSchema } from '../api/fields';

const MAX_MESSAGE_LENGTH = 4000;

/** What the app offers. The server takes any text, so a release can change the list by itself. */
export const TICKET_CATEGORIES = [
  'Bookings',
  'Calls and chat',
  'Prescriptions',
  'Payments',
  'Profile',
  'Something else',
];

export const faqSchema = z.object({
  id: idSchema,
  topic: z.string(),
  question: z.string(),
  answer: z.string(),
  /** Other words that people search for this answer by. */
  keywords: z.string(),
  order: z.int(),
});
export type Faq = z.infer<typeof faqSchema>;

export const ticketInputSchema = z.object({
  category: createRequiredTextSchema(60, 'Choose a category.'),
  subject: createRequiredTextSchema(150, 'Enter a subject.'),
  message: createRequiredTextSchema(MAX_MESSAGE_LENGTH, 'Tell us what happened.'),
  attachmentUrl: fileUrlSchema.nullish(),
});
export type TicketInput = z.infer<typeof ticketInputSchema>;

export const replyInputSchema = z.object({
  text: createRequiredTextSchema(MAX_MESSAGE_LENGTH, 'Write your reply.'),
});
export type ReplyInput = z.infer<typeof replyInputSchema>;

export const ticketStatusSchema = z.enum(['open', 'answered', 'closed']);
export type TicketStatus = z.infer<typeof ticketStatusSchema>;

const ticketReplySchema = z.object({
  from: z.enum(['practitioner', 'support']),
  text: z.string(),
  at: instantSchema,
});
export type TicketReply = z.infer<typeof ticketReplySchema>;

export const ticketSchema = z.object({
  id: idSchema,
  practitioner: z.object({ id: idSchema, name: z.string(), phone: z.string() }),
  category: z.string(),
  subject: z.string(),
  message: z.string(),
  attachmentUrl: fileUrlSchema.nullable(),
  status: ticketStatusSchema,
  /** Oldest first. */
  replies: z.array(ticketReplySchema),
  createdAt: instantSchema,
});
export type Ticket = z.infer<typeof ticketSchema>;
