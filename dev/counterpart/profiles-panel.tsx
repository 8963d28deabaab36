import { reviewRoutes } from '@loupe/domain/profile/routes';
import type { Practitioner } from '@loupe/domain/profile/schemas';

import { callAsOffice } from './api';
import { ActionButton, Panel, StatusTag } from './controls';

const REJECTION = { reason: 'The registration number does not match the licence.' };
const SUSPENSION = { reason: 'We are looking into a complaint.' };

export function ProfilesPanel({ practitioners }: { practitioners: Practitioner[] }) {
  return (
    <Panel title="Reviewer: profiles">
      <ul>
        {practitioners.map((practitioner) => (
          <ProfileItem key={practitioner.id} {...practitioner} />
        ))}
      </ul>
    </Panel>
  );
}

function ProfileItem({ id, name, phone, status, revision }: Practitioner) {
  const params = { id };
  const approveProfile = () => callAsOffice(reviewRoutes.approve, { params, body: { revision } });
  const rejectProfile = () => callAsOffice(reviewRoutes.reject, { params, body: REJECTION });
  const suspendProfile = () => callAsOffice(reviewRoutes.suspend, { params, body: SUSPENSION });
  return (
    <li className="row">
      <strong>{name || phone}</strong> <StatusTag status={status} />
      {(status === 'pending' || status === 'suspended') && (
        <ActionButton label="Approve" action={approveProfile} />
      )}
      {status === 'pending' && <ActionButton label="Reject" action={rejectProfile} />}
      {status === 'approved' && <ActionButton label="Suspend" action={suspendProfile} />}
    </li>
  );
}
