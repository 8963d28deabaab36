import type { PropsWithChildren } from 'react';
import { Modal } from 'react-native';

import { useDismissKey } from '@/hooks/use-dismiss-key';
import { useIsMotionReduced } from '@/hooks/use-is-motion-reduced';

import { FontScaleLimit } from './font-scale-limit';

type ModalFrameProps = PropsWithChildren<{ label: string; onClose: () => void }>;

/** A layer over the whole window, sheets included. It is open for as long as it is rendered. */
export function ModalFrame({ label, onClose, children }: ModalFrameProps) {
  const isMotionReduced = useIsMotionReduced();
  // `Modal` handles the dismiss key itself. This keeps it from also closing a sheet underneath.
  useDismissKey(() => undefined);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isMotionReduced ? 'none' : 'fade'}
      onRequestClose={onClose}
      aria-label={label}
    >
      <FontScaleLimit limit="default">{children}</FontScaleLimit>
    </Modal>
  );
}
