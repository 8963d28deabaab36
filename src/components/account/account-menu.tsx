import { router } from 'expo-router';

import { Avatar } from '@/components/ui/avatar';
import { ListCard } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';

const ITEMS = [
  {
    path: '/profile',
    icon: 'person-outline',
    title: 'Profile',
    subtitle: 'Details, fee, documents',
  },
  {
    path: '/help',
    icon: 'help-buoy-outline',
    title: 'Help and support',
    subtitle: 'Answers and your tickets',
  },
  {
    path: '/settings',
    icon: 'settings-outline',
    title: 'Settings',
    subtitle: 'Notifications and privacy',
  },
] as const;

export function AccountMenu() {
  return (
    <ListCard>
      {ITEMS.map(({ path, icon, ...texts }) => (
        <ListRow
          key={path}
          {...texts}
          leading={<Avatar icon={icon} />}
          onPress={() => router.navigate(path)}
        />
      ))}
    </ListCard>
  );
}
