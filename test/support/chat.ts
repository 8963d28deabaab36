import { sendMessage } from '@loupe/server/chat/sending';
import { randomUUID } from 'node:crypto';
import type { TestContext } from 'node:test';

import { createAcceptedBooking, createPatientClient, setUpPractice } from './bookings';
import { connectSocket } from './socket';
import type { TestServer, TestServerOptions } from './test-server';

/** One person's HTTP client and socket, bound to the chat of `booking`. */
export async function joinChat(server: TestServer, client, booking) {
  const socket = await connectSocket(server, client);

  /** Returns the frame that answers the message: its receipt, or an `error`. */
  function postMessage(content: object) {
    const message = { channelId: booking.chatChannelId, clientId: randomUUID(), ...content };
    socket.sendEvent('message.send', message);
    return socket.readFrame(({ data }) => data.clientId === message.clientId);
  }

  async function listMessages() {
    return (await client.get(`/bookings/${booking.id}/messages?limit=100`)).items;
  }

  return { ...client, socket, postMessage, listMessages };
}

/** An accepted booking, with both of its people connected. */
export async function setUpChat(testContext: TestContext, options?: TestServerOptions) {
  const practice = await setUpPractice(testContext, options);
  const { server } = practice;
  const booking = await createAcceptedBooking(practice);
  return {
    server,
    booking,
    practitioner: await joinChat(server, practice.practitioner, booking),
    patient: await joinChat(server, createPatientClient(server), booking),
  };
}

/** Runs the server's own send operation for each of `contents`, without a socket. */
export function sendPatientMessages(server: TestServer, booking, ...contents: (string | object)[]) {
  const context = server.getContext();
  const patient = { role: 'patient', id: booking.patientId };
  for (const content of contents) {
    const fields = typeof content === 'string' ? { text: content } : content;
    sendMessage(context, patient, {
      channelId: booking.chatChannelId,
      clientId: randomUUID(),
      ...fields,
    });
  }
}

export function createNumberedTexts(count: number) {
  return Array.from({ length: count }, (_, index) => `Message ${index + 1}`);
}
