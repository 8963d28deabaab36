import { hasLicense, needsSubmission } from '@loupe/domain/profile/rules';
import type { ProfileInput, ProfileUpdate } from '@loupe/domain/profile/schemas';
import { useState } from 'react';

import { hasErrorCode } from '@/api/errors';
import { Button } from '@/components/ui/button';
import { Dialog } from '@/components/ui/dialog';
import { ErrorNotice } from '@/components/ui/error-notice';
import { RefusalNote } from '@/components/ui/refusal-note';
import { Row } from '@/components/ui/stack';
import { useAccount } from '@/data/account-context';
import { useOfflineRefusal } from '@/data/network';
import { useProfile, useSaveProfile } from '@/data/profile';
import { useUploadRefusal } from '@/data/upload-mutations';
import { navigateBack } from '@/lib/navigation';

import { DiscardButton } from './discard-button';
import { ErrorSummary } from './error-summary';
import { REVIEW_WARNING } from './review-warning';
import type { ProfileForm } from './use-profile-form';

const NO_EDITS = { code: 'no_edits', message: 'You have no changes to save.' };

type ProfileActionsProps = { form: ProfileForm; hasEdits: boolean; onDiscard: () => void };

export function ProfileActions({ form, hasEdits, onDiscard }: ProfileActionsProps) {
  const { banners } = useAccount();
  const profile = useProfile();
  const save = useSaveProfile();
  const [updateToConfirm, setUpdateToConfirm] = useState<ProfileUpdate | null>(null);

  const isSubmission = needsSubmission(profile.status);
  const offlineRefusal = useOfflineRefusal(isSubmission ? 'submit' : 'save');
  const uploadRefusal = useUploadRefusal();
  const refusal = offlineRefusal ?? uploadRefusal ?? (isSubmission || hasEdits ? null : NO_EDITS);
  const isErrorResolved =
    hasErrorCode(save.error, 'license_missing') && (hasLicense(profile) || uploadRefusal !== null);

  function saveProfile(update: ProfileUpdate) {
    setUpdateToConfirm(null);
    save.mutate(update, {
      onSuccess({ status }) {
        const title = status === profile.status ? 'Profile saved' : 'Sent for review';
        banners.showBanner({ tone: 'good', title });
        navigateBack();
      },
    });
  }

  function confirmOrSave(input: ProfileInput) {
    const update = { ...input, baseRevision: profile.revision };
    const startsReview =
      profile.status === 'approved' && input.registrationNo !== profile.registrationNo;
    if (startsReview) setUpdateToConfirm(update);
    else saveProfile(update);
  }

  return (
    <>
      <ErrorSummary control={form.control} />
      {!isErrorResolved && <ErrorNotice error={save.error} />}
      <RefusalNote refusal={refusal} />
      <Row wrap>
        {hasEdits && profile.status !== 'draft' && <DiscardButton onDiscard={onDiscard} />}
        <Button
          label={isSubmission ? 'Submit for review' : 'Save changes'}
          fill
          disabled={refusal !== null}
          isLoading={save.isPending}
          onPress={() => void form.handleSubmit(confirmOrSave)()}
        />
      </Row>
      {updateToConfirm && (
        <Dialog
          title="Change your registration number?"
          message={REVIEW_WARNING}
          confirmButton={{
            label: 'Send for review',
            onPress: () => saveProfile(updateToConfirm),
          }}
          onCancel={() => setUpdateToConfirm(null)}
        />
      )}
    </>
  );
}
