import { useNavigation } from 'expo-router';
import { type NavigationAction, usePreventRemove } from 'expo-router/react-navigation';
import { useState } from 'react';

import { Dialog } from './dialog';

type DiscardGuardProps = { isActive: boolean; title: string; message: string };

/** While `isActive`, asks before the screen is left by Back, a swipe or Android's back button. */
export function DiscardGuard({ isActive, title, message }: DiscardGuardProps) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(isActive, ({ data }) => setBlockedAction(data.action));
  if (!blockedAction) return null;

  const leaveScreen = () => {
    setBlockedAction(null);
    navigation.dispatch(blockedAction);
  };
  return (
    <Dialog
      title={title}
      message={message}
      confirmButton={{ label: 'Discard', variant: 'danger', onPress: leaveScreen }}
      cancelLabel="Keep editing"
      onCancel={() => setBlockedAction(null)}
    />
  );
}
