import { router, useNavigation } from 'expo-router';
import { type NavigationAction, usePreventRemove } from 'expo-router/react-navigation';
import { useState } from 'react';

import { useBrowserBackRouting } from '@/hooks/use-browser-back-routing';

import { Dialog } from './dialog';

type LeaveGuardProps = { screenPath: string; title: string; message: string; confirmLabel: string };

/**
 * For as long as it is rendered, asks before any navigation removes its screen: Back, or a link on
 * a screen that is open over it.
 */
export function LeaveGuard({ screenPath, title, message, confirmLabel }: LeaveGuardProps) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  useBrowserBackRouting();
  usePreventRemove(true, ({ data }) => {
    // iOS presents no modal from a screen that another screen covers.
    if (!navigation.isFocused()) router.dismissTo(screenPath);
    setBlockedAction(data.action);
  });

  if (!blockedAction) return null;

  function leaveScreen(action: NavigationAction) {
    setBlockedAction(null);
    navigation.dispatch(action);
  }

  return (
    <Dialog
      title={title}
      message={message}
      confirmButton={{
        label: confirmLabel,
        variant: 'danger',
        onPress: () => leaveScreen(blockedAction),
      }}
      cancelLabel="Stay"
      onCancel={() => setBlockedAction(null)}
    />
  );
}
