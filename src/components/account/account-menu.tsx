import { router } from 'expo-router';

import { Avatar } from '@/components/ui/avatar';
import { ListCard } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';

export function AccountMenu() {
  return (
    <ListCard>
      <ListRow
        leading={<Avatar icon="person-outline" />}
        title="Profile"
        subtitle="Details, fee and documents"
        onPress={() => router.navigate('/profile')}
      />
      <ListRow
        leading={<Avatar icon="help-buoy-outline" />}
        title="Help and support"
        subtitle="Answers and your tickets"
        onPress={() => router.navigate('/help')}
      />
      <ListRow
        leading={<Avatar icon="settings-outline" />}
        title="Settings"
        subtitle="Notifications, terms and privacy"
        onPress={() => router.navigate('/settings')}
      />
    </ListCard>
  );
}
