/** What a client must know that no single route's schema says. It is CommonMark. */
export const API_DESCRIPTION = `
Routes are tagged with the roles that may call them. The patient app's back end uses \`platform\`
routes, and its users' devices use \`patient\` routes.

Amounts are integers in minor units. A list is \`{items, nextCursor}\`: pass \`nextCursor\` as
\`cursor\` until it is null. Replies may gain fields.

## Socket

Chat and call signalling use a WebSocket at \`/ws\`, with JSON frames \`{event, data}\`. The \`data\`
of each frame that a client sends is the schema \`Frame.<event>\`.

| Send | Receive |
| --- | --- |
| \`auth\`, as the first frame | \`ready {now}\`, or close code 4401 |
| \`ping\` | \`pong {now}\` |
| \`message.send\` | \`message.new\`, a Message, on both sides. The sender's copy is the receipt. |
| \`call.join\`, with a call token | \`call.peer {bookingId, isPresent, negotiationId, timeTogetherMs}\`, and again when the other side joins or leaves |
| \`call.signal\` | The other side receives it. The practitioner offers and the patient answers, on a new peer connection for each \`negotiationId\`. |
| \`call.leave\` | The other side receives \`call.peer\`. |

The server also sends \`booking.updated\`, a Booking, when one changes;
\`call.leave {bookingId, code, message}\` when it removes a socket from a call;
and \`error {code, message, clientId?}\` for a refused frame.

## Webhooks

Webhooks are signed as Standard Webhooks specifies. They arrive at least once and in any order, and
are retried under the same \`webhook-id\` until a 2xx reply.
`.trim();

export const REFUSAL_DESCRIPTION =
  'A refusal. 401: no token, or the wrong kind. 404: missing, or not yours. 409: the wrong state. ' +
  '413: too large. 422: an invalid value. 429: wait for Retry-After seconds. ' +
  'Sign-in also uses 400 for a wrong or expired code, and 503 for a code that could not be sent.';
