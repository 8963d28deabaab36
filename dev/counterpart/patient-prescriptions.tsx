import type { RouteReply } from '@loupe/domain/api/route';
import type { platformBookingRoutes } from '@loupe/domain/bookings/routes';
import { prescriptionRoutes } from '@loupe/domain/prescriptions/routes';
import type { Prescription } from '@loupe/domain/prescriptions/schemas';
import { useQuery } from '@tanstack/react-query';

import { shareHtmlAsPdf } from '@/lib/printing.web';

import { ActionButton, StatusTag } from './controls';
import { getPatientConnection } from './patient-connection';

type PlatformBooking = RouteReply<typeof platformBookingRoutes.get>;

const FRAME_STYLE = { width: '100%', height: 560, border: 0, background: 'white' };

export function PatientPrescriptions({ booking }: { booking: PlatformBooking }) {
  return booking.prescriptions.map((prescription) => (
    <PatientPrescription key={prescription.id} prescription={prescription} />
  ));
}

function PatientPrescription({ prescription }: { prescription: Prescription }) {
  const { id, state, serialNumber, patient } = prescription;
  const title = `Prescription ${serialNumber}`;
  const { data: html = '', error } = useQuery({
    queryKey: ['prescription', id, state],
    queryFn: () =>
      getPatientConnection(patient.id).callRoute(prescriptionRoutes.getDocument, {
        params: { id },
      }),
    refetchInterval: false,
  });

  return (
    <details open={state === 'current'}>
      <summary>
        {title} <StatusTag status={state} />
      </summary>
      {error && <p role="alert">{error.message}</p>}
      {/* A frame can miss a change of `srcDoc` that arrives during its first load. */}
      {html && <iframe title={title} sandbox="" srcDoc={html} style={FRAME_STYLE} />}
      <div className="row">
        <ActionButton label="Print" action={() => shareHtmlAsPdf(html, `${serialNumber}.pdf`)} />
        <a href={prescription.verifyUrl ?? undefined} target="_blank" rel="noreferrer">
          Check it as a pharmacist
        </a>
      </div>
    </details>
  );
}
