import { useEffect, useEffectEvent } from 'react';

const listenerStack: ((event: KeyboardEvent) => void)[] = [];

/** Calls `onDismiss` for the Escape key. The component that mounted last receives it. */
export function useDismissKey(onDismiss: () => void, isEnabled = true): void {
  const handleEscape = useEffectEvent(onDismiss);
  useEffect(() => {
    if (!isEnabled) return;
    function handleKeyDown({ key }: KeyboardEvent) {
      if (key === 'Escape' && listenerStack.at(-1) === handleKeyDown) handleEscape();
    }
    listenerStack.push(handleKeyDown);
    // The capture phase is needed because a text input stops its key events from bubbling.
    document.addEventListener('keydown', handleKeyDown, true);
    return () => {
      listenerStack.splice(listenerStack.indexOf(handleKeyDown), 1);
      document.removeEventListener('keydown', handleKeyDown, true);
    };
  }, [isEnabled]);
}
