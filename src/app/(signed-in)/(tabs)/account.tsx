import { useState } from 'react';

import { Button } from '@/components/ui/button';
import { Dialog } from '@/components/ui/dialog';
import { ScrollBody } from '@/components/ui/scroll-body';
import { TabScreen } from '@/components/ui/tab-screen';
import { useSession } from '@/data/session';

export default function AccountRoute() {
  const { signOut } = useSession();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <TabScreen title="Account">
      <ScrollBody>
        <Button label="Sign out" variant="secondary" onPress={() => setIsConfirming(true)} />
      </ScrollBody>
      {isConfirming && (
        <Dialog
          title="Sign out?"
          message="Everything that Loupe keeps on this phone will be wiped."
          confirmButton={{ label: 'Sign out', variant: 'danger', onPress: () => void signOut() }}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </TabScreen>
  );
}
