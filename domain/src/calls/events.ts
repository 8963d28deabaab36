import { z } from 'zod';

import { idSchema } from '../api/fields';
import type { Refusal } from '../api/refusal';
import { type CallSignal, callSignalSchema } from './signal';

/** A socket is in one room at most, so `call.signal` and `call.leave` name no booking. */
export const callClientEventSchemas = {
  /** `clientId` comes back in the `error` frame if the join is refused. */
  'call.join': z.object({ token: z.string().max(200), clientId: idSchema.optional() }),
  'call.signal': callSignalSchema,
  'call.leave': z.object({}),
};

export type PeerPresence = {
  bookingId: string;
  isPresent: boolean;
  /** New after every join while both are present, and each needs a new peer connection. */
  negotiationId: string | null;
  /** Summed over rejoins. */
  timeTogetherMs: number;
};

export type CallServerEvents = {
  /** Answers `call.join`, and follows each join or departure of the other participant. */
  'call.peer': PeerPresence;
  'call.signal': CallSignal;
  /** The server has removed this socket from the room. */
  'call.leave': Refusal & { bookingId: string };
};
