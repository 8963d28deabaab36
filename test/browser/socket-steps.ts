import type { Practice } from '../support/bookings';
import { expect } from './fixtures';

/** An event that the server sends before the app has connected is never delivered. */
export function waitForSocket({ server, practitioner }: Practice) {
  const user = { role: 'practitioner', id: practitioner.id } as const;
  return expect.poll(() => server.getContext().connections.listConnections(user)).toHaveLength(1);
}
