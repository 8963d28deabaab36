import { hasLicense } from '@loupe/domain/profile/rules';
import type { Practitioner } from '@loupe/domain/profile/schemas';
import { router } from 'expo-router';
import type { ComponentProps } from 'react';

import { Notice } from '@/components/ui/notice';
import { TextButton } from '@/components/ui/text-button';
import { useProfile } from '@/data/profile';

/** The verification status, with the reviewer's reason for a rejection or a suspension. */
export function ProfileStatusNotice() {
  const profile = useProfile();
  return (
    <Notice {...describeStatus(profile)}>
      {profile.status === 'suspended' && (
        <TextButton label="Contact support" onPress={() => router.navigate('/help/contact')} />
      )}
    </Notice>
  );
}

function describeStatus(profile: Practitioner): ComponentProps<typeof Notice> {
  switch (profile.status) {
    case 'draft':
      return {
        tone: 'accent',
        icon: 'create',
        title: 'Not submitted yet',
        body: 'Patients can book you once a reviewer has approved your profile.',
      };
    case 'pending':
      return {
        tone: 'caution',
        title: 'Pending review',
        body: hasLicense(profile)
          ? "A reviewer is checking your credentials. Patients can't book you until that is done."
          : "Add your medical licence. A reviewer can't approve your profile without it.",
      };
    case 'approved':
      return { tone: 'good', title: 'Live', body: 'Patients can find and book you.' };
    case 'rejected':
      return {
        tone: 'bad',
        title: 'Rejected: your profile needs changes',
        body: profile.rejectionReason ?? undefined,
      };
    case 'suspended':
      return {
        tone: 'bad',
        title: 'Your account is suspended',
        body: `Patients can't book you. Visits that you accepted still stand.\nReason: ${profile.suspensionReason}`,
      };
  }
}
