import {
  bookingRoutes,
  officeBookingRoutes,
  platformBookingRoutes,
} from '@loupe/domain/bookings/routes';

import { implementRoute } from '../http/endpoint';
import { acceptBooking, cancelBooking, completeBooking, declineBooking } from './actions';
import { getBookingDetail, getPlatformBooking } from './detail';
import { countBookings, listBookings } from './list';
import { savePrivateNotes } from './private-notes';
import { requestBooking } from './requests';
import { cancelRestOfDay } from './rest-of-day';

export const bookingEndpoints = [
  implementRoute(bookingRoutes.list, (context, { caller, query }) =>
    listBookings(context, caller.id, query),
  ),

  implementRoute(bookingRoutes.get, (context, { caller, params }) =>
    getBookingDetail(context, caller, params.id),
  ),

  implementRoute(bookingRoutes.accept, (context, { caller, params }) =>
    acceptBooking(context, caller, params.id),
  ),

  implementRoute(bookingRoutes.decline, (context, { caller, params, body }) =>
    declineBooking(context, caller, params.id, body.reason),
  ),

  implementRoute(bookingRoutes.complete, (context, { caller, params }) =>
    completeBooking(context, caller, params.id),
  ),

  implementRoute(bookingRoutes.savePrivateNotes, (context, { caller, params, body }) => ({
    text: savePrivateNotes(context, caller, params.id, body),
  })),

  implementRoute(bookingRoutes.getCounts, (context, { caller }) =>
    countBookings(context, caller.id),
  ),

  implementRoute(bookingRoutes.cancelRestOfDay, (context, { caller, body }) => ({
    bookings: cancelRestOfDay(context, caller.id, body),
  })),

  implementRoute(platformBookingRoutes.create, (context, { body, idempotencyKey }) =>
    requestBooking(context, body, idempotencyKey),
  ),

  implementRoute(platformBookingRoutes.get, (context, { params }) =>
    getPlatformBooking(context, params.id),
  ),

  ...[bookingRoutes.cancel, platformBookingRoutes.cancel, officeBookingRoutes.cancel].map((route) =>
    implementRoute(route, (context, { caller, params, body }) =>
      cancelBooking(context, caller, params.id, body.reason),
    ),
  ),
];
