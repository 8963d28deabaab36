import type { Booking } from '@loupe/domain/bookings/schemas';
import { formatWeekdayDateAndTime } from '@loupe/domain/time/format';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { devRoutes } from '../routes';
import { callRoute } from './api';
import { Panel, StatusTag } from './controls';
import { PatientBooking } from './patient-booking';

export function BookingsPanel({ practitionerId }: { practitionerId: string }) {
  const { data: bookings = [] } = useQuery({
    queryKey: ['bookings', practitionerId],
    queryFn: () => callRoute(devRoutes.listBookings, { query: { practitionerId } }),
  });
  return (
    <Panel title="Patient: recent bookings">
      <small>Open a booking to act as its patient.</small>
      <ul>
        {bookings.map((booking) => (
          <BookingItem key={booking.id} booking={booking} />
        ))}
      </ul>
    </Panel>
  );
}

function BookingItem({ booking }: { booking: Booking }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <li>
      <details onToggle={({ currentTarget }) => setIsOpen(currentTarget.open)}>
        <summary>
          <strong>{booking.patient.firstName}</strong> ·{' '}
          {formatWeekdayDateAndTime(booking.slot.start)} <StatusTag status={booking.status} />
        </summary>
        {isOpen && <PatientBooking id={booking.id} />}
      </details>
    </li>
  );
}
