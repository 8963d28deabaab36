import type { BookingDetail } from '@loupe/domain/bookings/schemas';
import { formatPatient, formatShortName } from '@loupe/domain/patients/format';

import { Heading } from '@/components/ui/heading';
import { PinnedSection } from '@/components/ui/pinned-section';
import { ScrollBody } from '@/components/ui/scroll-body';
import { StackScreen } from '@/components/ui/stack-screen';
import { sizes } from '@/constants/theme';
import { useDraft } from '@/data/prescriptions/draft-hooks';

import { AllergyNotice } from '../allergy-notice';
import { TreatmentChips } from '../templates/treatment-chips';
import { useApplyTreatment } from '../templates/use-apply-treatment';
import { DiscardDraftButton } from './discard-draft-button';
import { DraftStatus } from './draft-status';
import { DraftTextField } from './draft-text-field';
import { EditorFooter } from './editor-footer';
import { FollowUpField } from './follow-up-field';
import { MedicineList } from './medicine-list';

/** Starts at the height of a single-line input, and wraps so that long text stays readable. */
const GROWING_INPUT_PROPS = {
  multiline: true,
  submitBehavior: 'blurAndSubmit',
  style: { minHeight: sizes.control },
} as const;

/** Each part subscribes to its own field of the draft, so a keystroke renders only that part. */
export function EditorScreen({ booking }: { booking: BookingDetail }) {
  const { id, patient } = booking;
  const isCorrection = useDraft(id, ({ content }) => content.replacesId !== null);
  const hint = `${formatShortName(patient)} sees this.`;
  const { applyTreatment, undo } = useApplyTreatment(id);

  return (
    <StackScreen
      title={isCorrection ? 'Correction' : 'Prescription'}
      subtitle={formatPatient(patient)}
      actions={<DraftStatus bookingId={id} />}
      footer={<EditorFooter booking={booking} onApplyTemplate={applyTreatment} />}
    >
      <PinnedSection>
        <AllergyNotice patient={patient} />
      </PinnedSection>
      <ScrollBody>
        <TreatmentChips bookingId={id} undo={undo} onApply={applyTreatment} />
        {isCorrection && (
          <DraftTextField
            bookingId={id}
            name="correctionReason"
            label="Reason for the correction"
            hint={hint}
            {...GROWING_INPUT_PROPS}
          />
        )}
        <DraftTextField
          bookingId={id}
          name="diagnosis"
          label="Diagnosis"
          {...GROWING_INPUT_PROPS}
        />
        <Heading title="Medicines" />
        <MedicineList bookingId={id} patient={patient} />
        <FollowUpField bookingId={id} />
        <DraftTextField bookingId={id} name="advice" label="Advice" hint={hint} multiline />
        <DraftTextField
          bookingId={id}
          name="investigations"
          label="Investigations (optional)"
          hint={hint}
          multiline
        />
        <DraftTextField
          bookingId={id}
          name="notes"
          label="Notes"
          hint={`${hint} Private notes go on the booking.`}
          multiline
        />
        <DiscardDraftButton bookingId={id} />
      </ScrollBody>
    </StackScreen>
  );
}
