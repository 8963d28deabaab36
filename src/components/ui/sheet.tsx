import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetModal,
  BottomSheetView,
} from '@gorhom/bottom-sheet';
import { useCallback, useEffect, useRef } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { animation, colors, radii, spacing } from '@/constants/theme';
import { useDismissKey } from '@/hooks/use-dismiss-key';

import { SheetContent, type SheetContentProps } from './sheet-content';

const ANIMATION_CONFIG = { duration: animation.durationMs };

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
  const modalRef = useRef<BottomSheetModal>(null);
  const insets = useSafeAreaInsets();
  useDismissKey(onClose);
  useEffect(() => {
    Keyboard.dismiss();
    modalRef.current?.present();
  }, []);

  const renderBackdrop = useCallback(
    (props: BottomSheetBackdropProps) => (
      <BottomSheetBackdrop
        {...props}
        appearsOnIndex={0}
        disappearsOnIndex={-1}
        opacity={1}
        pressBehavior={hasForm ? 0 : 'close'}
        style={[props.style, styles.backdrop]}
        accessible={false}
        accessibilityRole="none"
        accessibilityLabel={null}
      />
    ),
    [hasForm],
  );

  // The library also reports the dismissal that follows an unmount, when the ref is already null.
  const handleDismiss = () => modalRef.current && onClose();

  return (
    <BottomSheetModal
      ref={modalRef}
      onDismiss={handleDismiss}
      enablePanDownToClose={!hasForm}
      enableContentPanningGesture={false}
      enableOverDrag={false}
      overDragResistanceFactor={0}
      stackBehavior="push"
      keyboardBlurBehavior="restore"
      topInset={insets.top}
      animationConfigs={ANIMATION_CONFIG}
      backdropComponent={renderBackdrop}
      backgroundComponent={null}
      handleComponent={Handle}
      style={styles.sheet}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
    >
      <BottomSheetView>
        <SheetContent {...contentProps} />
      </BottomSheetView>
    </BottomSheetModal>
  );
}

function Handle() {
  return <View style={styles.handle} />;
}

const styles = StyleSheet.create({
  backdrop: { backgroundColor: colors.scrim },
  sheet: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.card,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: spacing.xs,
    marginTop: spacing.md,
    marginBottom: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.outline,
  },
});
