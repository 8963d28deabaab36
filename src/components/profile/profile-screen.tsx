import { ScrollBody } from '@/components/ui/scroll-body';
import { StackScreen } from '@/components/ui/stack-screen';
import { UploadGuard } from '@/components/uploads/upload-guard';
import { useProfile } from '@/data/profile';

import { AboutSection } from './about-section';
import { ConsultationSection } from './consultation-section';
import { CredentialsSection } from './credentials-section';
import { DocumentsSection } from './documents-section';
import { LetterheadSection } from './letterhead-section';
import { ProfileActions } from './profile-actions';
import { ProfileStatusNotice } from './profile-status-notice';
import { useProfileForm } from './use-profile-form';

export function ProfileScreen() {
  const { status } = useProfile();
  const { form, hasEdits, discardEdits } = useProfileForm();
  const { control } = form;

  return (
    <StackScreen
      title={status === 'draft' ? 'Profile setup' : 'Edit profile'}
      footer={<ProfileActions form={form} hasEdits={hasEdits} onDiscard={discardEdits} />}
    >
      <UploadGuard screenPath="/profile" />
      <ScrollBody>
        <ProfileStatusNotice />
        <AboutSection control={control} />
        <CredentialsSection control={control} />
        <DocumentsSection />
        <ConsultationSection control={control} />
        <LetterheadSection control={control} />
      </ScrollBody>
    </StackScreen>
  );
}
