import { createContext, type PropsWithChildren, type ReactNode, useRef } from 'react';
import {
  ScrollView,
  StyleSheet,
  TextInput,
  useWindowDimensions,
  View,
  type ViewProps,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, sizes, spacing } from '@/constants/theme';
import { useModalFocus } from '@/hooks/use-modal-focus';

import { FontScaleLimit } from './font-scale-limit';
import { IconButton } from './icon-button';
import { useKeyboardHeight } from './keyboard';
import { Column, Row } from './stack';
import { Text } from './text';

/** The handle, and the strip of backdrop that shows above the tallest sheet. */
const TOP_CLEARANCE = 32;

export const InsideSheetContext = createContext(false);

export type SheetContentProps = PropsWithChildren<{
  title: string;
  subtitle?: string;
  /** Stays under the title while `children` scroll. */
  pinned?: ReactNode;
  /** Stays at the bottom. While the keyboard is open it scrolls, to leave room for the input. */
  footer?: ReactNode;
  /** The user asked to close the sheet. The parent closes it by no longer rendering it. */
  onClose: () => void;
}>;

export function SheetContent({
  title,
  subtitle,
  pinned,
  footer,
  onClose,
  children,
}: SheetContentProps) {
  const dialogRef = useRef<View>(null);
  useModalFocus(dialogRef);
  const scrollRef = useRef<ScrollView>(null);
  const bodyRef = useRef<View>(null);
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardHeight();
  const isKeyboardOpen = keyboardHeight > 0;
  const maxHeight = useWindowDimensions().height - insets.top - TOP_CLEARANCE - keyboardHeight;
  const hasFixedFooter = Boolean(footer) && !isKeyboardOpen;
  const bottomPadding = { paddingBottom: spacing.lg + (isKeyboardOpen ? 0 : insets.bottom) };

  function scrollToFocusedInput() {
    if (!isKeyboardOpen || !bodyRef.current) return;
    TextInput.State.currentlyFocusedInput()?.measureLayout(bodyRef.current, (_x, y) =>
      scrollRef.current?.scrollTo({ y: y - sizes.touchTarget }),
    );
  }

  return (
    <InsideSheetContext value>
      <View
        ref={dialogRef}
        role="dialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={onClose}
        style={{ maxHeight }}
      >
        <FixedSection style={styles.header}>
          <Row align="flex-start">
            <Column fill style={styles.titles}>
              <Text role="heading" aria-level={2} variant="heading" numberOfLines={2}>
                {title}
              </Text>
              {subtitle ? (
                <Text variant="small" color="secondaryText">
                  {subtitle}
                </Text>
              ) : null}
            </Column>
            <IconButton
              icon="close"
              label="Close"
              variant="plain"
              onPress={() => onClose()}
              style={styles.closeButton}
            />
          </Row>
          {pinned}
        </FixedSection>
        <ScrollView
          ref={scrollRef}
          keyboardShouldPersistTaps="handled"
          onLayout={scrollToFocusedInput}
        >
          <View
            ref={bodyRef}
            collapsable={false}
            style={[styles.section, hasFixedFooter ? styles.aboveFooter : bottomPadding]}
          >
            {children}
            {isKeyboardOpen && footer}
          </View>
        </ScrollView>
        {hasFixedFooter && (
          <FixedSection style={[styles.footer, bottomPadding]}>{footer}</FixedSection>
        )}
      </View>
    </InsideSheetContext>
  );
}

function FixedSection({ style, children }: ViewProps) {
  return (
    <View style={[styles.section, style]}>
      <FontScaleLimit>{children}</FontScaleLimit>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md, paddingHorizontal: spacing.gutter },
  header: { paddingBottom: spacing.md },
  aboveFooter: { paddingBottom: spacing.lg },
  footer: { paddingTop: spacing.md, borderTopWidth: 1, borderColor: colors.divider },
  titles: { paddingTop: spacing.sm },
  closeButton: { marginRight: -spacing.sm },
});
