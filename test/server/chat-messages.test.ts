import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createNumberedTexts, joinChat, sendPatientMessages, setUpChat } from '../support/chat';

test('a message reaches the other person, and its sender as a receipt', async (t) => {
  const { booking, practitioner, patient } = await setUpChat(t);

  const receipt = await practitioner.postMessage({ clientId: 'first', text: 'How is the itch?' });

  assert.equal(receipt.event, 'message.new');
  assert.deepEqual(receipt.data, {
    id: receipt.data.id,
    channelId: booking.chatChannelId,
    sequence: 1,
    from: 'practitioner',
    clientId: 'first',
    text: 'How is the itch?',
    createdAt: booking.createdAt,
  });
  assert.deepEqual(await patient.socket.readEvent('message.new'), receipt.data);
  assert.deepEqual(await patient.listMessages(), [receipt.data]);
});

test('text in any script is stored as typed, without its outer whitespace', async (t) => {
  const { patient } = await setUpChat(t);
  const text = "अनन्या مرتين يوميا 👩🏽‍⚕️\n\n<pea size & thin ½ '); --";

  await patient.postMessage({ text: `  ${text}\n` });

  assert.equal((await patient.listMessages())[0].text, text);
});

test('a message of 4,000 characters is accepted', async (t) => {
  const { patient } = await setUpChat(t);

  const { data } = await patient.postMessage({ text: 'अ'.repeat(4000) });

  assert.equal(data.text.length, 4000);
});

const INVALID_CONTENTS = {
  'no content': {},
  'blank text': { text: ' \n ' },
  'text that is not a string': { text: 42 },
  'text over 4,000 characters': { text: 'a'.repeat(4001) },
  'both text and an image': { text: 'Look', imageUrl: '/files/1' },
  'an empty imageUrl': { imageUrl: '' },
};
for (const [description, content] of Object.entries(INVALID_CONTENTS)) {
  test(`a message with ${description} is refused under its clientId`, async (t) => {
    const { patient } = await setUpChat(t);

    const { event, data } = await patient.postMessage(content);

    assert.deepEqual([event, data.code], ['error', 'invalid_input']);
    assert.deepEqual(await patient.listMessages(), []);
  });
}

test('a repeated clientId gets the first receipt and has no other effect', async (t) => {
  const { server, practitioner, patient } = await setUpChat(t);
  const first = await patient.postMessage({ clientId: 'same', text: 'Hello' });

  const second = await patient.postMessage({ clientId: 'same', text: 'Hello' });

  assert.deepEqual(second, first);
  assert.equal((await server.listPlatformEvents('message.new')).length, 1);
  await patient.postMessage({ text: 'Next' });
  assert.equal((await practitioner.socket.readEvent('message.new')).text, 'Hello');
  assert.equal((await practitioner.socket.readEvent('message.new')).text, 'Next');
});

test('two senders can use the same clientId', async (t) => {
  const { practitioner, patient } = await setUpChat(t);
  await patient.postMessage({ clientId: '1', text: 'Question' });
  await practitioner.socket.readEvent('message.new');

  await practitioner.postMessage({ clientId: '1', text: 'Answer' });

  assert.deepEqual(
    (await patient.listMessages()).map(({ text }) => text),
    ['Answer', 'Question'],
  );
});

test('a clientId is still deduplicated after a restart', async (t) => {
  const { server, booking, patient } = await setUpChat(t, { isPersistent: true });
  const { data: message } = await patient.postMessage({ clientId: 'same', text: 'Hello' });

  await server.restart();
  const reconnected = await joinChat(server, patient, booking);
  await reconnected.postMessage({ clientId: 'same', text: 'Hello' });

  assert.deepEqual(await reconnected.listMessages(), [message]);
});

test('history is paged newest first, and a new message does not shift the pages', async (t) => {
  const { server, booking, practitioner } = await setUpChat(t);
  sendPatientMessages(server, booking, ...createNumberedTexts(5));
  const path = `/bookings/${booking.id}/messages?limit=3`;

  const firstPage = await practitioner.get(path);
  sendPatientMessages(server, booking, 'Late');
  const secondPage = await practitioner.get(`${path}&cursor=${firstPage.nextCursor}`);

  const texts = [...firstPage.items, ...secondPage.items].map(({ text }) => text);
  assert.deepEqual(texts, createNumberedTexts(5).reverse());
  assert.equal(secondPage.nextCursor, null);
});

test('a chat takes 100,000 messages and no more', async (t) => {
  const { server, patient } = await setUpChat(t);
  await patient.postMessage({ text: 'Hello' });
  server.getContext().db.runStatement('UPDATE messages SET sequence = 99999');

  assert.equal((await patient.postMessage({ text: 'Last' })).data.sequence, 100_000);
  assert.equal((await patient.postMessage({ text: 'One more' })).data.code, 'chat_full');
});

test("the platform's event holds ids and no text", async (t) => {
  const { server, booking, practitioner } = await setUpChat(t);

  const { data } = await practitioner.postMessage({ text: 'Stop the steroid' });

  assert.deepEqual(await server.listPlatformEvents('message.new'), [
    { bookingId: booking.id, messageId: data.id, from: 'practitioner' },
  ]);
});
