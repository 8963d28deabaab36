import { type RefObject, useEffect } from 'react';
import { AccessibilityInfo, type View } from 'react-native';

/** Moves the screen reader's focus into a modal view when it mounts. */
export function useModalFocus(modalRef: RefObject<View | null>): void {
  useEffect(() => {
    if (modalRef.current) AccessibilityInfo.sendAccessibilityEvent(modalRef.current, 'focus');
  }, [modalRef]);
}
