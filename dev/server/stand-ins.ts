import type { ServerConfig } from '@loupe/server/context';
import type { PlatformEvent, Sms } from '@loupe/server/outbox/messages';
import { randomBytes } from 'node:crypto';
import { mkdtempSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { OFFICE_API_KEY, PLATFORM_API_KEY } from '../credentials';

/** Stands in for a webhook's receiver. While `isDown`, it refuses every message. */
function createReceiver<Message>() {
  const receiver = {
    messages: [] as (Message & { id: string })[],
    isDown: false,
    receiveMessage: async (message: Message, id: string) => {
      if (receiver.isDown) throw new Error('Receiver is down');
      receiver.messages.push({ ...message, id });
    },
  };
  return receiver;
}

export function createReceivers() {
  return { smsGateway: createReceiver<Sms>(), platformWebhook: createReceiver<PlatformEvent>() };
}

/** An in-memory database and a new temporary `filesDirectory`, which the caller deletes. */
export function createTemporaryConfig(publicUrl: string): ServerConfig {
  return {
    publicUrl,
    secretKey: randomBytes(32),
    platformApiKey: PLATFORM_API_KEY,
    officeApiKey: OFFICE_API_KEY,
    currency: 'INR',
    commissionBps: 1500,
    databasePath: ':memory:',
    filesDirectory: mkdtempSync(path.join(tmpdir(), 'loupe-')),
    signInLimits: { perPhonePerDay: 1000, perAddressPerHour: 10_000, overallPerMinute: 10_000 },
  };
}
