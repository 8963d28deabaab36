import type { BookingDetail } from '@loupe/domain/bookings/schemas';
import { toDocument } from '@loupe/domain/prescriptions/document/model';
import type { Prescription } from '@loupe/domain/prescriptions/schemas';
import { formatWeekdayDateAndTime } from '@loupe/domain/time/format';
import { router } from 'expo-router';

import { NextPatientButton } from '@/components/bookings/next-patient-button';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { PinnedSection } from '@/components/ui/pinned-section';
import { RefusalNote } from '@/components/ui/refusal-note';
import { ScrollBody } from '@/components/ui/scroll-body';
import { Row } from '@/components/ui/stack';
import { StackScreen } from '@/components/ui/stack-screen';
import { TextButton } from '@/components/ui/text-button';
import { useSharePdf } from '@/data/prescriptions/pdf';
import { navigateBack } from '@/lib/navigation';

import { StateTag } from '../state-tag';
import { CorrectionButton } from './correction-button';
import { DocumentView } from './document-view';
import { VoidButton } from './void-button';

type SharedPrescriptionScreenProps = {
  booking: BookingDetail;
  prescription: Prescription;
  /** True right after writing, and false when an earlier prescription is being looked up. */
  offersNextStep?: boolean;
};

export function SharedPrescriptionScreen(props: SharedPrescriptionScreenProps) {
  const { booking, prescription, offersNextStep = false } = props;
  const { state, serialNumber, patient, sharedAt, replacesId, replacedById } = prescription;
  const document = toDocument(prescription);
  const { sharePdf, isPending, refusal } = useSharePdf(prescription);

  const footer = (
    <>
      <RefusalNote refusal={refusal} />
      <Row>
        <Button
          label={offersNextStep ? 'PDF' : 'Print or send the PDF'}
          accessibilityLabel="Print or send the PDF"
          icon="share-outline"
          variant={offersNextStep ? 'secondary' : 'primary'}
          fill={!offersNextStep}
          disabled={refusal !== null}
          isLoading={isPending}
          onPress={sharePdf}
        />
        {offersNextStep && <NextStepButton booking={booking} />}
      </Row>
    </>
  );

  return (
    <StackScreen
      title="Prescription"
      subtitle={serialNumber}
      actions={<StateTag state={state} />}
      footer={footer}
    >
      {document.warning && (
        <PinnedSection>
          <Notice tone="bad" title={document.warning}>
            {replacedById && <VersionLink id={replacedById} label="Open the correction" />}
          </Notice>
        </PinnedSection>
      )}
      <ScrollBody>
        {!document.warning && sharedAt && (
          <Notice
            tone="good"
            title={`Shared with ${patient.firstName} on ${formatWeekdayDateAndTime(sharedAt)}.`}
          />
        )}
        <DocumentView document={document} />
        {replacesId && <VersionLink id={replacesId} label="Open the earlier version" />}
        {state === 'current' && <CorrectionButton booking={booking} prescription={prescription} />}
        {state !== 'void' && <VoidButton prescription={prescription} />}
      </ScrollBody>
    </StackScreen>
  );
}

function NextStepButton({ booking }: { booking: BookingDetail }) {
  if (booking.status !== 'in_progress') return <NextPatientButton afterBookingId={booking.id} />;
  return <Button label="Back to the visit" fill onPress={navigateBack} />;
}

function VersionLink({ id, label }: { id: string; label: string }) {
  return (
    <TextButton
      label={label}
      icon="document-text-outline"
      onPress={() => router.push(`/prescriptions/${id}`)}
    />
  );
}
