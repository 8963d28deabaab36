import { MAX_PAGE_SIZE } from '@loupe/domain/api/page';
import { reviewRoutes } from '@loupe/domain/profile/routes';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { devRoutes } from '../routes';
import { callAsOffice, callRoute } from './api';
import { BookingsPanel } from './bookings-panel';
import { ClockPanel } from './clock-panel';
import { OutboxPanel } from './outbox-panel';
import { ProfilesPanel } from './profiles-panel';
import { RequestPanel } from './request-panel';
import { TicketsPanel } from './tickets-panel';
import { WithdrawalsPanel } from './withdrawals-panel';

export function CounterpartPage() {
  const [selectedPhone, setSelectedPhone] = useState<string>();
  const { data: state } = useQuery({
    queryKey: ['state'],
    queryFn: () => callRoute(devRoutes.getState, {}),
  });
  const { data: practitioners = [] } = useQuery({
    queryKey: ['practitioners'],
    queryFn: () => callAsOffice(reviewRoutes.list, { query: { limit: MAX_PAGE_SIZE } }),
    select: ({ items }) => items,
  });
  const practitioner =
    practitioners.find(({ phone }) => phone === selectedPhone) ?? practitioners[0];
  if (!state || !practitioner) return <p>Loading…</p>;

  return (
    <main>
      <h1>Patient and reviewer</h1>
      <label>
        Practitioner
        <select
          value={practitioner.phone}
          onChange={({ target }) => setSelectedPhone(target.value)}
        >
          {practitioners.map(({ name, phone, status }) => (
            <option key={phone} value={phone}>
              {name || phone} ({status})
            </option>
          ))}
        </select>
      </label>
      <ClockPanel now={state.now} practitioner={practitioner} />
      <div className="columns">
        <div className="stack">
          <RequestPanel key={practitioner.id} practitioner={practitioner} />
          <BookingsPanel practitionerId={practitioner.id} />
        </div>
        <div className="stack">
          <ProfilesPanel practitioners={practitioners} />
          <WithdrawalsPanel />
          <TicketsPanel />
          <OutboxPanel {...state} />
        </div>
      </div>
    </main>
  );
}
