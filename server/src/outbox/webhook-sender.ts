import { SECOND_MS } from '@loupe/domain/time/durations';
import http, { type OutgoingHttpHeaders } from 'node:http';
import https from 'node:https';
import { Webhook } from 'standardwebhooks';

const REQUEST_TIMEOUT_MS = 8 * SECOND_MS;

/** Returns the reply's status, and follows no redirect. `fetch` needs far more CPU and memory. */
function postBody(url: URL, headers: OutgoingHttpHeaders, body: string): Promise<number> {
  const client = url.protocol === 'https:' ? https : http;
  const options = { method: 'POST', headers, signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS) };
  return new Promise((resolve, reject) => {
    const request = client.request(url, options, (response) => {
      // A connection is reused only after its reply has been read to the end.
      response.resume();
      resolve(response.statusCode ?? 0);
    });
    request.on('error', reject).end(body);
  });
}

/** Returns a function that posts JSON to `url`, signed as Standard Webhooks specifies. */
export function createWebhookSender(url: string, secret: string) {
  const signer = new Webhook(secret);

  return async function sendWebhook(payload: object, messageId: string): Promise<void> {
    const body = JSON.stringify(payload);
    const sentAt = new Date();
    const headers = {
      'content-type': 'application/json',
      'user-agent': 'Loupe',
      'webhook-id': messageId,
      'webhook-timestamp': String(Math.floor(sentAt.getTime() / SECOND_MS)),
      'webhook-signature': signer.sign(messageId, sentAt, body),
    };
    const status = await postBody(new URL(url), headers, body);
    if (status < 200 || status > 299) {
      throw new Error(`Webhook receiver replied with status ${status}`);
    }
  };
}
