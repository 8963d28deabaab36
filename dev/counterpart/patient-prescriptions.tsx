import type { RouteReply } from '@loupe/domain/api/route';
import type { platformBookingRoutes } from '@loupe/domain/bookings/routes';

type PlatformBooking = RouteReply<typeof platformBookingRoutes.get>;

export function PatientPrescriptions({ booking }: { booking: PlatformBooking }) {
  return void booking;
}
