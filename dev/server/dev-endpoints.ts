import { getBooking } from '@loupe/server/bookings/queries';
import { type Endpoint, implementRoute } from '@loupe/server/http/endpoint';

import { devRoutes } from '../routes';
import { applyClockChange } from './clock-change';
import type { DemoApp } from './demo-app';
import { acceptEarliestVisit } from './demo/scheduling';

const MAX_LISTED_COUNT = 15;

export function createDevEndpoints(app: DemoApp, resetData: () => Promise<void>): Endpoint[] {
  function advanceClock(time: number): void {
    app.setTime(Math.max(time, app.context.getNow()));
    applyClockChange(app.context);
  }

  return [
    implementRoute(devRoutes.getState, ({ getNow }) => ({
      now: getNow(),
      smsMessages: app.smsGateway.messages.slice(-MAX_LISTED_COUNT).reverse(),
      platformEvents: app.platformWebhook.messages.slice(-MAX_LISTED_COUNT).reverse(),
    })),

    implementRoute(devRoutes.listBookings, (context, { query }) => {
      const rows = context.db.getRows<{ id: string }>(
        `SELECT id FROM bookings WHERE practitionerId = :practitionerId
         ORDER BY createdAt DESC LIMIT :limit`,
        { ...query, limit: MAX_LISTED_COUNT },
      );
      return rows.map(({ id }) => getBooking(context, { role: 'platform' }, id));
    }),

    implementRoute(devRoutes.advanceClock, ({ getNow }, { body }) => {
      advanceClock('to' in body ? body.to : getNow() + body.durationMs);
      return {};
    }),

    implementRoute(devRoutes.startVisit, (context, { body }) => {
      const booking = acceptEarliestVisit(context, body.practitionerId);
      advanceClock(Date.parse(booking.slot.start));
      return booking;
    }),

    implementRoute(devRoutes.resetData, async () => {
      await resetData();
      return {};
    }),
  ];
}
