import type { EventHandler } from '../socket/handlers';
import { sendMessage } from './sending';

export const chatEventHandlers: { 'message.send': EventHandler<'message.send'> } = {
  'message.send': (context, { user }, outgoing) => sendMessage(context, user, outgoing),
};
