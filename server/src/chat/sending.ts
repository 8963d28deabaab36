import type { Booking } from '@loupe/domain/bookings/schemas';
import { checkMessageCount, checkSendMessage } from '@loupe/domain/chat/rules';
import type { OutgoingMessage } from '@loupe/domain/chat/schemas';
import { randomUUID } from 'node:crypto';

import type { User } from '../auth/authenticate';
import { getBooking } from '../bookings/queries';
import type { Context } from '../context';
import { attachImage } from '../files/references';
import { assertAllowed } from '../http/refusals';
import { enqueuePlatformEvent } from '../outbox/enqueue';
import { getTimeZone } from '../profile/practitioners';
import { publishEvent } from '../socket/publish';
import { type MessageRow, toMessage } from './history';
import { announceUnreadMessage } from './unread';

export function sendMessage(context: Context, sender: User, outgoing: OutgoingMessage): void {
  context.db.runTransaction(() => {
    // A booking's `chatChannelId` is its own id.
    const booking = getBooking(context, sender, outgoing.channelId);
    const timeZone = getTimeZone(context, booking.practitionerId);

    // A retry after a lost receipt gets the receipt again, even if the chat has closed since.
    const storedRow = findSentMessage(context, sender, outgoing);
    if (storedRow) {
      publishEvent(context, sender, 'message.new', toMessage(storedRow, timeZone));
      return;
    }

    assertAllowed(checkSendMessage(booking, context.getNow()));
    const members = listChannelMembers(booking);
    const { imageUrl } = outgoing;
    if (imageUrl !== undefined) {
      attachImage(context, { url: imageUrl, field: 'imageUrl', owner: sender, readers: members });
    }

    const message = toMessage(insertMessage(context, booking, sender, outgoing), timeZone);
    for (const member of members) publishEvent(context, member, 'message.new', message);
    enqueuePlatformEvent(context, 'message.new', {
      bookingId: booking.id,
      messageId: message.id,
      from: message.from,
    });
    if (sender.role === 'patient') announceUnreadMessage(context, booking);
  });
}

function listChannelMembers({ practitionerId, patientId }: Booking): User[] {
  return [
    { role: 'practitioner', id: practitionerId },
    { role: 'patient', id: patientId },
  ];
}

function findSentMessage({ db }: Context, sender: User, { channelId, clientId }: OutgoingMessage) {
  return db.getRow<MessageRow>(
    'SELECT * FROM messages WHERE bookingId = :channelId AND sender = :sender AND clientId = :clientId',
    { channelId, sender: sender.role, clientId },
  );
}

function insertMessage(
  context: Context,
  booking: Booking,
  sender: User,
  { clientId, text, imageUrl }: OutgoingMessage,
): MessageRow {
  const lastSequence = context.db.getNumber(
    'SELECT MAX(sequence) FROM messages WHERE bookingId = :bookingId',
    { bookingId: booking.id },
  );
  assertAllowed(checkMessageCount(lastSequence));
  const row: MessageRow = {
    id: randomUUID(),
    bookingId: booking.id,
    sequence: lastSequence + 1,
    sender: sender.role,
    clientId,
    text: text ?? null,
    imageUrl: imageUrl ?? null,
    createdAt: context.getNow(),
  };
  context.db.runStatement(
    `INSERT INTO messages (id, bookingId, sequence, sender, clientId, unreadBy, createdAt, imageUrl, text)
     VALUES (:id, :bookingId, :sequence, :sender, :clientId, :unreadBy, :createdAt, :imageUrl, :text)`,
    { ...row, unreadBy: sender.role === 'patient' ? booking.practitionerId : null },
  );
  return row;
}
