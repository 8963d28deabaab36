import Constants from 'expo-constants';

import { LegalLinks } from '@/components/account/legal-links';
import { SignOutButton } from '@/components/account/sign-out-button';
import { NotificationToggles } from '@/components/notifications/notification-toggles';
import { Heading } from '@/components/ui/heading';
import { QueryView } from '@/components/ui/query-view';
import { ScrollBody } from '@/components/ui/scroll-body';
import { StackScreen } from '@/components/ui/stack-screen';
import { Text } from '@/components/ui/text';
import { useNotificationSettings } from '@/data/notification-settings';

export default function SettingsRoute() {
  const query = useNotificationSettings();
  return (
    <StackScreen title="Settings">
      <ScrollBody onRefresh={query.refetch}>
        <QueryView query={query} skeleton={['text', 'text']}>
          {(settings) => <NotificationToggles settings={settings} />}
        </QueryView>
        <Heading title="Terms and privacy" />
        <LegalLinks />
        <SignOutButton />
        <Text variant="caption" color="secondaryText" align="center">
          Loupe {Constants.expoConfig?.version}
        </Text>
      </ScrollBody>
    </StackScreen>
  );
}
