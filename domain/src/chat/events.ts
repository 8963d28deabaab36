import { type Message, outgoingMessageSchema, type UnreadCount } from './schemas';

export const chatClientEventSchemas = { 'message.send': outgoingMessageSchema };

export type ChatServerEvents = {
  /** Goes to both people. The sender's copy is the receipt. */
  'message.new': Message;
  /** Goes to the practitioner whenever a thread's count of unread messages changes. */
  'message.unread': UnreadCount;
};
