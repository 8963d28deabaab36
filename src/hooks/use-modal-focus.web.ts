import { type RefObject, useEffect, useState } from 'react';
import type { View } from 'react-native';

const TABBABLE_SELECTOR =
  ':is(button, input, textarea, [tabindex]):not(:disabled, [tabindex="-1"])';

/** Moves keyboard focus into a modal view, keeps Tab inside it, and restores focus on unmount. */
export function useModalFocus(modalRef: RefObject<View | null>): void {
  const [opener] = useState(document.activeElement as HTMLElement | null);

  useEffect(() => {
    const modal = modalRef.current as unknown as HTMLElement;

    function wrapTabOrder(event: KeyboardEvent) {
      if (event.key !== 'Tab') return;
      const controls = [...modal.querySelectorAll<HTMLElement>(TABBABLE_SELECTOR)];
      if (event.shiftKey) controls.reverse();
      if (event.target !== modal && event.target !== controls.at(-1)) return;
      event.preventDefault();
      controls[0]?.focus();
    }

    modal.tabIndex = -1;
    modal.style.outline = 'none';
    modal.addEventListener('keydown', wrapTabOrder, true);
    if (!modal.contains(document.activeElement)) modal.focus({ preventScroll: true });
    return () => {
      modal.removeEventListener('keydown', wrapTabOrder, true);
      if (document.activeElement === document.body) opener?.focus({ preventScroll: true });
    };
  }, [modalRef, opener]);
}
