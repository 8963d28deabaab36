import { z } from 'zod';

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
