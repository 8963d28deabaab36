import type { Refusal } from '@loupe/domain/api/refusal';
import { router } from 'expo-router';

import { ProfileStatusNotice } from '@/components/profile/profile-status-notice';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { ScrollBody } from '@/components/ui/scroll-body';
import { useProfileQuery } from '@/data/profile';

export function AvailabilityLock({ refusal }: { refusal: Refusal }) {
  const { refetch } = useProfileQuery();
  return (
    <ScrollBody onRefresh={refetch}>
      <ProfileStatusNotice />
      <EmptyState icon="lock-closed" title="Availability is locked" message={refusal.message}>
        <Button
          label="Open profile"
          variant="secondary"
          onPress={() => router.navigate('/profile')}
        />
      </EmptyState>
    </ScrollBody>
  );
}
