import BottomSheet, {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetView,
} from '@gorhom/bottom-sheet';
import { type PropsWithChildren, useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { animation, colors, radii, spacing } from '@/constants/theme';

const ANIMATION_CONFIG = { duration: animation.durationMs };

type SheetPanelProps = PropsWithChildren<{ hasForm: boolean; onClose: () => void }>;

/** The backdrop and the sliding panel of a `Sheet`. */
export function SheetPanel({ hasForm, onClose, children }: SheetPanelProps) {
  const insets = useSafeAreaInsets();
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

  return (
    <GestureHandlerRootView>
      <BottomSheet
        onClose={onClose}
        enablePanDownToClose={!hasForm}
        enableContentPanningGesture={false}
        enableOverDrag={false}
        overDragResistanceFactor={0}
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
        <BottomSheetView>{children}</BottomSheetView>
      </BottomSheet>
    </GestureHandlerRootView>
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
