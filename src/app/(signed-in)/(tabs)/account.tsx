import { AccountMenu } from '@/components/account/account-menu';
import { ProfileCard } from '@/components/account/profile-card';
import { SignOutButton } from '@/components/account/sign-out-button';
import { ScrollBody } from '@/components/ui/scroll-body';
import { TabScreen } from '@/components/ui/tab-screen';

export default function AccountRoute() {
  return (
    <TabScreen title="Account">
      <ScrollBody>
        <ProfileCard />
        <AccountMenu />
        <SignOutButton />
      </ScrollBody>
    </TabScreen>
  );
}
