import type { RouteReply } from '@loupe/domain/api/route';

import type { devRoutes } from '../routes';
import { Panel } from './controls';

export function OutboxPanel({
  smsMessages,
  platformEvents,
}: RouteReply<typeof devRoutes.getState>) {
  return (
    <Panel title="Sent by the server">
      <small>The latest text messages, then the latest webhook events.</small>
      <ul>
        {smsMessages.map(({ id, to, text }) => (
          <li key={id}>
            <strong>SMS to {to}</strong> {text}
          </li>
        ))}
        {platformEvents.map(({ id, type, data }) => (
          <li key={id}>
            <strong>{type}</strong> <small>{JSON.stringify(data)}</small>
          </li>
        ))}
      </ul>
    </Panel>
  );
}
