import { z } from 'zod';

import { idSchema } from '../api/fields';

const MAX_SDP_LENGTH = 100_000;

/** The shape of WebRTC's `RTCIceServer`. */
const iceServerSchema = z.object({
  urls: z.array(z.string()),
  username: z.string(),
  credential: z.string(),
});
export type IceServer = z.infer<typeof iceServerSchema>;

export const callAccessSchema = z.object({
  /** Admits the caller, and nobody else, to the booking's room with `call.join`. */
  token: z.string(),
  iceServers: z.array(iceServerSchema),
});
export type CallAccess = z.infer<typeof callAccessSchema>;

const mediaStateSchema = z.object({ isMuted: z.boolean(), isCameraOn: z.boolean() });
export type MediaState = z.infer<typeof mediaStateSchema>;

/** What one participant sends to the other. The practitioner offers and the patient answers. */
export const callSignalSchema = z.object({
  /** From the latest `call.peer`. The server drops a signal that names an earlier one. */
  negotiationId: idSchema.optional(),
  description: z
    .object({ type: z.enum(['offer', 'answer']), sdp: z.string().max(MAX_SDP_LENGTH) })
    .optional(),
  candidate: z
    .object({
      candidate: z.string().max(1000),
      sdpMid: z.string().max(100).nullish(),
      sdpMLineIndex: z.int().nonnegative().nullish(),
    })
    .optional(),
  media: mediaStateSchema.optional(),
});
export type CallSignal = z.infer<typeof callSignalSchema>;
