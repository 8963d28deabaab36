import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { createContext, type PropsWithChildren, useCallback, useEffect, useRef } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { animation, colors, radii, spacing } from '@/constants/theme';
import { useDismissKey } from '@/hooks/use-dismiss-key';

import { IconButton } from './icon-button';
import { Column, Row } from './stack';
import { Text } from './text';

const ANIMATION_CONFIG = { duration: animation.durationMs };

export const InsideSheetContext = createContext(false);

type SheetProps = PropsWithChildren<{
  title: string;
  subtitle?: string;
  /** The user asked to close the sheet. The parent closes it by no longer rendering it. */
  onClose: () => void;
  /** Ignores swipes and backdrop taps, which could discard typed text by accident. */
  hasForm?: boolean;
}>;

/**
 * A bottom sheet that is open for as long as it is rendered. Its children render through a portal,
 * so a form's state must live in a child component: state in the parent arrives a frame late and
 * drops keystrokes.
 */
export function Sheet({ title, subtitle, onClose, hasForm = false, children }: SheetProps) {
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
      enableContentPanningGesture={!hasForm}
      enableOverDrag={false}
      overDragResistanceFactor={0}
      stackBehavior="push"
      keyboardBlurBehavior="restore"
      topInset={insets.top + spacing.xl}
      animationConfigs={ANIMATION_CONFIG}
      backdropComponent={renderBackdrop}
      backgroundComponent={null}
      handleComponent={Handle}
      style={styles.sheet}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          style={[styles.content, { paddingBottom: insets.bottom + spacing.gutter }]}
        >
          <Row>
            <Column fill>
              <Text role="heading" aria-level={2} variant="heading">
                {title}
              </Text>
              {subtitle ? (
                <Text variant="small" color="secondaryText">
                  {subtitle}
                </Text>
              ) : null}
            </Column>
            <IconButton icon="close" label="Close" variant="plain" onPress={() => onClose()} />
          </Row>
          <InsideSheetContext value>{children}</InsideSheetContext>
        </View>
      </BottomSheetScrollView>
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
  content: { gap: spacing.md, paddingHorizontal: spacing.gutter },
});
