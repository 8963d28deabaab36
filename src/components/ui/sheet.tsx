import { Portal } from '@gorhom/portal';
import { useIsFocused } from 'expo-router';
import { createContext, use, useEffect } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { SheetPanel } from '@/components/gestures/gesture-views';
import { useDismissKey } from '@/hooks/use-dismiss-key';

import { SheetContent, type SheetContentProps } from './sheet-content';

/** The portal is outside every screen, so a nested sheet learns of its screen from its parent. */
const IsParentVisibleContext = createContext(true);

type SheetProps = SheetContentProps & {
  /** Ignores swipes and backdrop taps, which could discard typed text by accident. */
  hasForm?: boolean;
};

/**
 * A bottom sheet that is open for as long as it is rendered. Its children render through a portal,
 * so a form's state must live in a child component: state in the parent arrives a frame late and
 * drops keystrokes.
 */
export function Sheet({ hasForm = false, ...contentProps }: SheetProps) {
  const { onClose } = contentProps;
  // A banner can open another screen. The sheet then hides, but keeps what was typed in it.
  const isVisible = useIsFocused() && use(IsParentVisibleContext);
  useDismissKey(onClose, isVisible);
  useEffect(() => Keyboard.dismiss(), [isVisible]);

  return (
    <Portal>
      <View
        aria-hidden={!isVisible}
        collapsable={false}
        style={[StyleSheet.absoluteFill, isVisible ? styles.visible : styles.hidden]}
      >
        <IsParentVisibleContext value={isVisible}>
          <SheetPanel hasForm={hasForm} onClose={onClose}>
            <SheetContent {...contentProps} />
          </SheetPanel>
        </IsParentVisibleContext>
      </View>
    </Portal>
  );
}

const styles = StyleSheet.create({
  visible: { pointerEvents: 'box-none' },
  // `display: 'none'` would collapse the layout from which the panel computes its position.
  hidden: { opacity: 0, pointerEvents: 'none', visibility: 'hidden' },
});
