import type { KeyboardEvent } from 'react';

/** react-native-web handles Space for buttons only, not for checkboxes, radios, switches or tabs. */
export const spaceKeyProps = {
  onKeyDownCapture(event: KeyboardEvent<HTMLElement>) {
    const { key, target, currentTarget } = event;
    if (key !== ' ' || target !== currentTarget || currentTarget.role === 'button') return;
    event.preventDefault();
    currentTarget.click();
  },
};
