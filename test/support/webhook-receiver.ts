import { once } from 'node:events';
import { createServer } from 'node:http';
import type { TestContext } from 'node:test';
import { Webhook } from 'standardwebhooks';

/** A receiver on loopback. A request with a wrong signature fails the test. */
export async function setUpWebhookReceiver(testContext: TestContext, secret: string) {
  const receiver = {
    url: '',
    /** Every request's payload, with its `webhook-id` as `id`. */
    attempts: [],
    /** The attempts that were answered with 200. */
    messages: [],
    /** Replace it to refuse requests. Returning null leaves one unanswered. */
    getStatus: (_message: any): number | null => 200,
  };

  const server = createServer((request, response) => {
    let body = '';
    request.setEncoding('utf8').on('data', (chunk) => (body += chunk));
    request.on('end', () => {
      const payload = new Webhook(secret).verify(body, request.headers);
      const message = { ...payload, id: request.headers['webhook-id'] };
      const status = receiver.getStatus(message);
      receiver.attempts.push(message);
      if (status === 200) receiver.messages.push(message);
      if (status) response.writeHead(status, { location: '/moved' }).end();
    });
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  testContext.after(() => server.close().closeAllConnections());
  receiver.url = `http://127.0.0.1:${server.address().port}`;
  return receiver;
}
