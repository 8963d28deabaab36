import { router, useNavigation } from 'expo-router';
import { type NavigationAction, usePreventRemove } from 'expo-router/react-navigation';
import { useState } from 'react';
import { useStore } from 'zustand';

import { Dialog } from '@/components/ui/dialog';
import type { Call } from '@/data/call/call';

/**
 * Asks before any navigation ends the call by removing its screen: Android's back gesture, or a
 * link on a screen that is open over the call.
 */
export function HangUpGuard({ bookingId, call }: { bookingId: string; call: Call }) {
  const navigation = useNavigation();
  const isRunning = useStore(call.store, ({ status }) => status.phase !== 'idle');
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(isRunning, ({ data }) => {
    // iOS presents no modal from a screen that another screen covers.
    if (!navigation.isFocused()) router.dismissTo(`/bookings/${bookingId}/call`);
    setBlockedAction(data.action);
  });

  if (!blockedAction) return null;

  function leaveCall(action: NavigationAction): void {
    setBlockedAction(null);
    navigation.dispatch(action);
  }

  return (
    <Dialog
      title="Leave the call?"
      message="You can rejoin until 15 minutes after the visit ends."
      confirmButton={{
        label: 'Leave call',
        variant: 'danger',
        onPress: () => leaveCall(blockedAction),
      }}
      cancelLabel="Stay"
      onCancel={() => setBlockedAction(null)}
    />
  );
}
