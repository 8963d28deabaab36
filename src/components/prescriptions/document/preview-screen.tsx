import type { BookingDetail } from '@loupe/domain/bookings/schemas';
import { formatShortName } from '@loupe/domain/patients/format';
import { listPrescriptionWarnings } from '@loupe/domain/prescriptions/line-warnings';
import { router, useFocusEffect, useNavigation } from 'expo-router';
import { useCallback } from 'react';

import { Button } from '@/components/ui/button';
import { ErrorNotice } from '@/components/ui/error-notice';
import { Notice } from '@/components/ui/notice';
import { RefusalNote } from '@/components/ui/refusal-note';
import { ScrollBody } from '@/components/ui/scroll-body';
import { Row } from '@/components/ui/stack';
import { StackScreen } from '@/components/ui/stack-screen';
import { useAccount } from '@/data/account-context';
import { useOfflineRefusal } from '@/data/network';
import { useDraft, useReconciledDraft } from '@/data/prescriptions/draft-hooks';
import { useShareDraft } from '@/data/prescriptions/mutations';
import { useIsDoubleTapPossible } from '@/hooks/use-is-double-tap-possible';

import { useShareRefusal } from '../use-share-refusal';
import { DocumentView } from './document-view';
import { useDraftDocument } from './use-draft-document';

/** The confirmation before sharing: there is no further dialog. */
export function PreviewScreen({ booking }: { booking: BookingDetail }) {
  const { id, patient, prescriptions } = booking;
  const hasDraft =
    useReconciledDraft(booking) || prescriptions.some(({ state }) => state === 'draft');
  const document = useDraftDocument(booking);
  const content = useDraft(id, (draft) => draft.content);
  const warnings = listPrescriptionWarnings(content);
  const { banners } = useAccount();
  const navigation = useNavigation();
  const share = useShareDraft(id);
  const shareRefusal = useShareRefusal(booking);
  const refusal = useOfflineRefusal('share') ?? shareRefusal;
  const isDoubleTapPossible = useIsDoubleTapPossible();

  const closePreview = useCallback(() => router.dismissTo(`/bookings/${id}/prescription`), [id]);
  // Once the draft is shared, from here or from another device, the screen below shows the result.
  useFocusEffect(
    useCallback(() => {
      if (!hasDraft) closePreview();
    }, [hasDraft, closePreview]),
  );
  if (!hasDraft) return <StackScreen title="Preview" />;

  function shareDraft() {
    share.mutateAsync(content).catch(() => {
      // This screen shows the error, unless the practitioner left it during a slow request.
      if (navigation.isFocused()) return;
      banners.showBanner({
        tone: 'bad',
        title: `Check ${patient.firstName}'s prescription`,
        body: "We couldn't confirm that it was shared.",
        targetRoute: `/bookings/${id}/prescription-preview`,
      });
    });
  }

  const footer = (
    <>
      {refusal ? <RefusalNote refusal={refusal} /> : <ErrorNotice error={share.error} />}
      <Row>
        <Button
          label="Edit"
          variant="secondary"
          disabled={share.isPending}
          onPress={closePreview}
        />
        <Button
          fill
          label={`Share with ${formatShortName(patient)}`}
          icon="paper-plane"
          disabled={refusal !== null || isDoubleTapPossible}
          isLoading={share.isPending}
          onPress={shareDraft}
        />
      </Row>
    </>
  );

  return (
    <StackScreen title="Preview" subtitle="Locked once shared" footer={footer}>
      <ScrollBody>
        {warnings.length > 0 && (
          <Notice
            tone="caution"
            icon="warning"
            title="Check before you share"
            body={warnings.join('\n')}
          />
        )}
        <DocumentView document={document} />
      </ScrollBody>
    </StackScreen>
  );
}
