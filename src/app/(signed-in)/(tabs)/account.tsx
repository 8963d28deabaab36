import { AccountMenu } from '@/components/account/account-menu';
import { ProfileCard } from '@/components/account/profile-card';
import { SignOutButton } from '@/components/account/sign-out-button';
import { ScrollBody } from '@/components/ui/scroll-body';
import { TabScreen } from '@/components/ui/tab-screen';
import { useProfileQuery } from '@/data/profile';

export default function AccountRoute() {
  const { refetch } = useProfileQuery();
  return (
    <TabScreen title="Account">
      <ScrollBody onRefresh={refetch}>
        <ProfileCard />
        <AccountMenu />
        <SignOutButton />
      </ScrollBody>
    </TabScreen>
  );
}
