import { z } from 'zod';

import { idSchema } from '../api/fields';

const MAX_NESTING_DEPTH = 10;

const descriptionSchema = z.object({ type: z.enum(['offer', 'answer']), sdp: z.string() });

const candidateSchema = z.looseObject({
  candidate: z.string(),
  sdpMid: z.string().nullish(),
  sdpMLineIndex: z.int().nonnegative().nullish(),
});

const mediaStateSchema = z.object({ isMuted: z.boolean(), isCameraOn: z.boolean() });
export type MediaState = z.infer<typeof mediaStateSchema>;

/** Holds in each negotiation until the participant signals another state. */
export const DEFAULT_MEDIA_STATE: MediaState = { isMuted: false, isCameraOn: true };

function isWithinDepth(value: unknown, maxDepth: number): boolean {
  if (typeof value !== 'object' || value === null) return true;
  return maxDepth > 0 && Object.values(value).every((child) => isWithinDepth(child, maxDepth - 1));
}

/**
 * What one participant sends to the other. The practitioner offers and the patient answers. Fields
 * that are not listed are relayed unchanged.
 */
export const callSignalSchema = z
  .looseObject({
    /** From the latest `call.peer`. The server drops a signal that names an earlier one. */
    negotiationId: idSchema.optional(),
    description: descriptionSchema.optional(),
    /** A string if the signal is itself an `RTCIceCandidate`. Null ends the candidates. */
    candidate: z.union([candidateSchema, z.string()]).nullish(),
    media: mediaStateSchema.optional(),
  })
  .refine(
    (signal) => isWithinDepth(signal, MAX_NESTING_DEPTH),
    `A signal can be nested at most ${MAX_NESTING_DEPTH} levels deep.`,
  );
export type CallSignal = z.infer<typeof callSignalSchema>;

/** Reads `{description}`, or a signal that is itself an `RTCSessionDescription`. */
export function findDescription(signal: CallSignal) {
  return descriptionSchema.safeParse(signal.description ?? signal).data;
}

/** Reads `{candidate}`, or a signal that is itself an `RTCIceCandidate`. */
export function findCandidate(signal: CallSignal) {
  const { candidate } = signal;
  return candidateSchema.safeParse(typeof candidate === 'string' ? signal : candidate).data;
}
