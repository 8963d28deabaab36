import { MINUTE_MS } from '@loupe/domain/time/durations';
import type { User } from '@loupe/server/auth/authenticate';
import { sendMessage } from '@loupe/server/chat/sending';
import { markMessagesRead } from '@loupe/server/chat/unread';
import type { Context } from '@loupe/server/context';
import { randomUUID } from 'node:crypto';

import { DEMO_PATIENTS } from '../../demo-patients';
import { drawSkinPhoto, SPOT_COLORS } from './drawings';
import { storePhoto } from './photos';
import type { SeedStep } from './seed';

/** Without `text`, the message is a photo. */
type DemoMessage = [minutesAgo: number, from: User['role'], text?: string];

const MESSAGES_BY_PATIENT_ID: Record<string, DemoMessage[]> = {
  [DEMO_PATIENTS.meera.id]: [
    [190, 'patient', 'Hello doctor. Should I put the cream on before our call?'],
    [175, 'practitioner', 'Please leave it off today, so that I can see the skin as it is.'],
    [174, 'practitioner', 'Could you also send a photo of the worse hand, in good light?'],
    [9, 'patient'],
    [8, 'patient', 'This is the right palm. It stings after washing up.'],
  ],
  [DEMO_PATIENTS.kabir.id]: [
    [70, 'patient', 'I may be two minutes late, sorry.'],
    [66, 'practitioner', 'No problem. Join when you are ready.'],
  ],
  [DEMO_PATIENTS.joseph.id]: [[21, 'patient', 'May my daughter join the call with me?']],
};

export function createChatSteps(context: Context, practitionerId: string, now: number): SeedStep[] {
  const practitioner = { role: 'practitioner', id: practitionerId } as const;

  async function sendDemoMessage(patientId: string, from: User['role'], text?: string) {
    const channelId = getLatestBookingId(context, practitionerId, patientId);
    const sender: User = from === 'patient' ? { role: from, id: patientId } : practitioner;
    const imageUrl = text
      ? undefined
      : await storePhoto(context, sender, await drawSkinPhoto(SPOT_COLORS.red, 36, 4));
    if (sender === practitioner) {
      markMessagesRead(context, practitioner, channelId, Number.MAX_SAFE_INTEGER);
    }
    sendMessage(context, sender, { channelId, clientId: randomUUID(), text, imageUrl });
  }

  return Object.entries(MESSAGES_BY_PATIENT_ID).flatMap(([patientId, messages]) =>
    messages.map(([minutesAgo, from, text]) => ({
      at: now - minutesAgo * MINUTE_MS,
      run: () => sendDemoMessage(patientId, from, text),
    })),
  );
}

function getLatestBookingId({ db }: Context, practitionerId: string, patientId: string): string {
  const row = db.getRow<{ id: string }>(
    `SELECT id FROM bookings WHERE practitionerId = :practitionerId AND patientId = :patientId
     ORDER BY startAt DESC LIMIT 1`,
    { practitionerId, patientId },
  );
  if (!row) throw new Error(`No demo booking has patientId ${patientId}`);
  return row.id;
}
