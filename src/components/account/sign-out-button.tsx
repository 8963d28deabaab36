import { formatCount } from '@loupe/domain/text/plural';
import { useState } from 'react';

import { Button } from '@/components/ui/button';
import { Dialog } from '@/components/ui/dialog';
import type { Account } from '@/data/account';
import { useAccount } from '@/data/account-context';
import { useSession } from '@/data/session';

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
        onPress={() => setWarning(describeSignOut(account))}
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

function describeSignOut({ drafts, chatQueue }: Account): string {
  const unsentTexts = [
    { count: drafts.countUnsent(), noun: 'prescription draft' },
    { count: chatQueue.countUnsent(), noun: 'chat message' },
  ]
    .filter(({ count }) => count > 0)
    .map(({ count, noun }) => formatCount(count, noun));

  if (unsentTexts.length > 0) {
    return `You will lose ${unsentTexts.join(' and ')} that this phone has not sent yet. Signing out wipes everything that Loupe keeps on it.`;
  }
  return 'Everything that Loupe keeps on this phone is wiped, and visit reminders stop. Your bookings and hours stay as they are.';
}
