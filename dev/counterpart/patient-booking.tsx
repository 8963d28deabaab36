import { isFinalStatus } from '@loupe/domain/bookings/lifecycle';
import { officeBookingRoutes, platformBookingRoutes } from '@loupe/domain/bookings/routes';
import { useQuery } from '@tanstack/react-query';

import { devRoutes } from '../routes';
import { callAsOffice, callAsPlatform, callRoute } from './api';
import { ActionButton } from './controls';
import { PatientCall } from './patient-call';
import { PatientChat } from './patient-chat';
import { PatientPrescriptions } from './patient-prescriptions';

/** One booking as its patient sees it. */
export function PatientBooking({ id }: { id: string }) {
  const params = { id };
  const { data: booking } = useQuery({
    queryKey: ['booking', id],
    queryFn: () => callAsPlatform(platformBookingRoutes.get, { params }),
  });
  if (!booking) return <p>Loading…</p>;

  const advanceClockToStart = () =>
    callRoute(devRoutes.advanceClock, { body: { to: Date.parse(booking.slot.start) } });
  const cancelBooking = () =>
    callAsPlatform(platformBookingRoutes.cancel, { params, body: { reason: 'My plans changed.' } });
  const cancelAsOffice = () =>
    callAsOffice(officeBookingRoutes.cancel, {
      params,
      body: { reason: 'The payment was reversed.' },
    });

  return (
    <div className="stack">
      <p>{booking.concern}</p>
      {booking.outcome?.reason && <small>Reason: {booking.outcome.reason}</small>}
      {!isFinalStatus(booking.status) && (
        <div className="row">
          <ActionButton label="Move the clock to its start" action={advanceClockToStart} />
          <ActionButton label="Cancel booking" action={cancelBooking} />
          <ActionButton label="Cancel as back office" action={cancelAsOffice} />
        </div>
      )}
      <PatientCall booking={booking} />
      <PatientPrescriptions booking={booking} />
      <PatientChat booking={booking} />
    </div>
  );
}
