import type { BookingDetail } from '@loupe/domain/bookings/schemas';
import { formatPatient } from '@loupe/domain/patients/format';
import { StyleSheet, View } from 'react-native';

import { Heading } from '@/components/ui/heading';
import { ScrollBody } from '@/components/ui/scroll-body';
import { StackScreen } from '@/components/ui/stack-screen';
import { spacing } from '@/constants/theme';
import { useDraft } from '@/data/prescriptions/draft-hooks';

import { AllergyNotice } from '../allergy-notice';
import { TreatmentChips } from '../templates/treatment-chips';
import { DiscardDraftButton } from './discard-draft-button';
import { DraftTextField } from './draft-text-field';
import { EditorFooter } from './editor-footer';
import { FollowUpField } from './follow-up-field';
import { MedicineList } from './medicine-list';
import { SaveStatus } from './save-status';

/** Each part subscribes to its own field of the draft, so a keystroke renders only that part. */
export function EditorScreen({ booking }: { booking: BookingDetail }) {
  const { id, patient } = booking;
  const isCorrection = useDraft(id, ({ content }) => content.replacesId !== null);
  const hint = `${patient.firstName} sees this.`;

  return (
    <StackScreen
      title={isCorrection ? 'Correction' : 'Prescription'}
      subtitle={formatPatient(patient)}
      actions={<SaveStatus bookingId={id} />}
      footer={<EditorFooter booking={booking} />}
    >
      <View style={styles.pinned}>
        <AllergyNotice patient={patient} />
      </View>
      <ScrollBody>
        <TreatmentChips bookingId={id} />
        {isCorrection && (
          <DraftTextField
            bookingId={id}
            name="correctionReason"
            label="Reason for the correction"
            hint={hint}
          />
        )}
        <DraftTextField bookingId={id} name="diagnosis" label="Diagnosis" />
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

const styles = StyleSheet.create({
  pinned: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
});
