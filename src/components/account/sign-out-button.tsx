import { useState } from 'react';

import { Button } from '@/components/ui/button';
import { Dialog } from '@/components/ui/dialog';
import { useAccount } from '@/data/account-context';
import { useSession } from '@/data/session';

import { getSignOutWarning } from './sign-out-warning';

export function SignOutButton() {
  const { signOut } = useSession();
  const account = useAccount();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        label="Sign out"
        variant="secondary"
        icon="log-out-outline"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <Dialog
          title="Sign out?"
          message={getSignOutWarning(account)}
          confirmButton={{ label: 'Sign out', variant: 'danger', onPress: () => void signOut() }}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
