import { PortalProvider } from '@gorhom/portal';
import { QueryClientProvider } from '@tanstack/react-query';
import { Stack } from 'expo-router';
import { useState } from 'react';

import { ProfileGate } from '@/components/auth/profile-gate';
import { SignInRedirect } from '@/components/auth/sign-in-redirect';
import { NotificationTargetHandler } from '@/components/notifications/notification-target-handler';
import { BannerHost } from '@/components/shell/banner-host';
import { AccountContext } from '@/data/account-context';
import { useSessionState } from '@/data/session';

// A screen that a deep link opens gets the tabs beneath it.
export const unstable_settings = { anchor: '(tabs)' };

export default function SignedInLayout() {
  const { account, hasExpired } = useSessionState();
  const [wasOpenedSignedOut] = useState(account === null);
  if (!account) return <SignInRedirect shouldReturn={wasOpenedSignedOut || hasExpired} />;

  return (
    <AccountContext value={account}>
      <QueryClientProvider client={account.queryClient}>
        <ProfileGate>
          <PortalProvider>
            <Stack screenOptions={{ headerShown: false }} />
          </PortalProvider>
          <NotificationTargetHandler />
        </ProfileGate>
        <BannerHost />
      </QueryClientProvider>
    </AccountContext>
  );
}
