import { formatMoney } from '@loupe/domain/money/format';
import { reviewRoutes } from '@loupe/domain/profile/routes';
import { hasSavedDetails } from '@loupe/domain/profile/rules';
import { DOCUMENT_KIND_NAMES, type Practitioner } from '@loupe/domain/profile/schemas';

import { callAsOffice, openFileAsOffice } from './api';
import { ActionButton, ActionForm, Panel, StatusTag } from './controls';

type PractitionerProps = { practitioner: Practitioner };

export function ProfilesPanel({ practitioners }: { practitioners: Practitioner[] }) {
  return (
    <Panel title="Reviewer: profiles">
      <ul>
        {practitioners.map((practitioner) => (
          <li key={practitioner.id}>
            <details open={practitioner.status === 'pending'}>
              <summary>
                <strong>{practitioner.name || practitioner.phone}</strong>{' '}
                <StatusTag status={practitioner.status} />
              </summary>
              <div className="stack">
                <ProfileDetails practitioner={practitioner} />
                <ProfileFiles practitioner={practitioner} />
                <Decisions practitioner={practitioner} />
              </div>
            </details>
          </li>
        ))}
      </ul>
    </Panel>
  );
}

function ProfileDetails({ practitioner }: PractitionerProps) {
  if (!hasSavedDetails(practitioner)) return <p>This profile has not been filled in yet.</p>;
  const { qualifications, feeMinor, currency, slotMinutes, timeZone } = practitioner;
  const details = {
    Phone: practitioner.phone,
    Specialization: practitioner.specialization,
    'Registration number': practitioner.registrationNo,
    Qualifications: qualifications
      .map(({ degree, institution, year }) => `${degree}, ${institution}, ${year}`)
      .join('; '),
    'Years of experience': practitioner.experienceYears,
    Languages: practitioner.languages.join(', '),
    Visits: `${formatMoney(feeMinor, currency)} for ${slotMinutes} min, ${timeZone}`,
    Bio: practitioner.bio || 'None',
    'Clinic address': practitioner.clinicAddress ?? 'None',
  };
  return (
    <div>
      {Object.entries(details).map(([label, value]) => (
        <p key={label}>
          <small>{label}</small> {value}
        </p>
      ))}
    </div>
  );
}

function ProfileFiles({ practitioner: { documents, photoUrl, signatureUrl } }: PractitionerProps) {
  return (
    <div className="row">
      {documents.map(({ id, kind, fileName, fileUrl }) => (
        <ActionButton
          key={id}
          label={`${DOCUMENT_KIND_NAMES[kind]}: ${fileName}`}
          action={() => openFileAsOffice(fileUrl)}
        />
      ))}
      {photoUrl && <ActionButton label="Photo" action={() => openFileAsOffice(photoUrl)} />}
      {signatureUrl && (
        <ActionButton label="Signature" action={() => openFileAsOffice(signatureUrl)} />
      )}
    </div>
  );
}

function Decisions({ practitioner: { id, status, revision } }: PractitionerProps) {
  const params = { id };
  return (
    <>
      {(status === 'pending' || status === 'suspended') && (
        <ActionButton
          label="Approve"
          action={() => callAsOffice(reviewRoutes.approve, { params, body: { revision } })}
        />
      )}
      {status === 'pending' && (
        <ReasonForm
          submitLabel="Reject"
          defaultReason="The registration number does not match the licence."
          action={(reason) => callAsOffice(reviewRoutes.reject, { params, body: { reason } })}
        />
      )}
      {status === 'approved' && (
        <ReasonForm
          submitLabel="Suspend"
          defaultReason="We are looking into a complaint."
          action={(reason) => callAsOffice(reviewRoutes.suspend, { params, body: { reason } })}
        />
      )}
    </>
  );
}

type ReasonFormProps = {
  submitLabel: string;
  defaultReason: string;
  action: (reason: string) => Promise<unknown>;
};

function ReasonForm({ submitLabel, defaultReason, action }: ReasonFormProps) {
  return (
    <ActionForm submitLabel={submitLabel} action={(getValue) => action(getValue('reason'))}>
      <label>
        Reason to {submitLabel.toLowerCase()}
        <input name="reason" defaultValue={defaultReason} />
      </label>
    </ActionForm>
  );
}
