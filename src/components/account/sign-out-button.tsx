import { useState } from 'react';

import { Button } from '@/components/ui/button';
import { Dialog } from '@/components/ui/dialog';
import { useAccount } from '@/data/account-context';
import { useSession } from '@/data/session';

import { getSignOutWarning } from './sign-out-warning';

export function SignOutButton() {
  const { signOut } = useSession();
  const account = useAccount();
  const [warning, setWarning] = useState<string | null>(null);
  return (
    <>
      <Button
        label="Sign out"
        variant="secondary"
        icon="log-out-outline"
        onPress={() => void getSignOutWarning(account).then(setWarning)}
      />
      {warning && (
        <Dialog
          title="Sign out?"
          message={warning}
          confirmButton={{ label: 'Sign out', variant: 'danger', onPress: () => void signOut() }}
          onCancel={() => setWarning(null)}
        />
      )}
    </>
  );
}
