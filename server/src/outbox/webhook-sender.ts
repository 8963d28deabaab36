import { SECOND_MS } from '@loupe/domain/time/durations';
import { Webhook } from 'standardwebhooks';

const REQUEST_TIMEOUT_MS = 8 * SECOND_MS;

/** Returns a function that posts JSON to `url`, signed as Standard Webhooks specifies. */
export function createWebhookSender(url: string, secret: string) {
  const signer = new Webhook(secret);

  return async function sendWebhook(payload: object, messageId: string): Promise<void> {
    const body = JSON.stringify(payload);
    const sentAt = new Date();
    const response = await fetch(url, {
      method: 'POST',
      headers: {
        'content-type': 'application/json',
        'webhook-id': messageId,
        'webhook-timestamp': String(Math.floor(sentAt.getTime() / SECOND_MS)),
        'webhook-signature': signer.sign(messageId, sentAt, body),
      },
      body,
      redirect: 'manual',
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
    await response.body?.cancel();
    if (!response.ok) throw new Error(`Webhook receiver replied with status ${response.status}`);
  };
}
