import { buildPath } from '@loupe/domain/api/route';
import { availabilityRoutes } from '@loupe/domain/availability/routes';
import { platformBookingRoutes } from '@loupe/domain/bookings/routes';
import { fileRoutes } from '@loupe/domain/files/routes';
import { formatMoney } from '@loupe/domain/money/format';
import { patientRoutes } from '@loupe/domain/patients/routes';
import type { Practitioner } from '@loupe/domain/profile/schemas';
import { formatWeekdayDateAndTime } from '@loupe/domain/time/format';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { PLATFORM_API_KEY } from '../credentials';
import { DEMO_PATIENTS } from '../demo-patients';
import { callAsPlatform, uploadFile } from './api';
import { ActionForm, Panel } from './controls';

type PatientKey = keyof typeof DEMO_PATIENTS;

export function RequestPanel({ practitioner }: { practitioner: Practitioner }) {
  const { id, feeMinor, currency } = practitioner;
  const [patientKey, setPatientKey] = useState<PatientKey>('priya');
  const [photos, setPhotos] = useState<File[]>([]);
  const patient = DEMO_PATIENTS[patientKey];
  const { data: slots } = useQuery({
    queryKey: ['slots', id],
    queryFn: () => callAsPlatform(availabilityRoutes.listOpenSlots, { params: { id } }),
  });

  async function requestVisit(getValue: (name: string) => string) {
    await callAsPlatform(patientRoutes.save, { params: { id: patient.id }, body: patient });
    const uploadPath = buildPath(fileRoutes.uploadForPatient, { id: patient.id });
    const photoUrls = await Promise.all(
      photos.map((photo) => uploadFile(uploadPath, PLATFORM_API_KEY, photo)),
    );
    const choice = { slotId: getValue('slotId'), concern: getValue('concern') };
    await callAsPlatform(platformBookingRoutes.create, {
      body: { ...choice, patientId: patient.id, feeMinor, photoUrls },
    });
  }

  return (
    <Panel title="Patient: book a visit">
      {slots?.items.length ? (
        <ActionForm
          submitLabel={`Book for ${formatMoney(feeMinor, currency)}`}
          action={requestVisit}
        >
          <label>
            Patient
            <select
              value={patientKey}
              onChange={({ target }) => setPatientKey(target.value as PatientKey)}
            >
              {Object.entries(DEMO_PATIENTS).map(([key, { fullName }]) => (
                <option key={key} value={key}>
                  {fullName}
                </option>
              ))}
            </select>
          </label>
          <label>
            Slot
            <select name="slotId">
              {slots.items.map((slot) => (
                <option key={slot.id} value={slot.id}>
                  {formatWeekdayDateAndTime(slot.start)}
                </option>
              ))}
            </select>
          </label>
          <label>
            Concern
            <textarea key={patientKey} name="concern" defaultValue={patient.concern} />
          </label>
          <label>
            Photos
            <input
              type="file"
              accept="image/*"
              multiple
              onChange={({ target }) => setPhotos(Array.from(target.files ?? []))}
            />
          </label>
        </ActionForm>
      ) : (
        <p>This practitioner has no open slots.</p>
      )}
    </Panel>
  );
}
