import { createContext, type PropsWithChildren, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, spacing } from '@/constants/theme';
import { navigateBack } from '@/lib/navigation';

import { BottomBar } from './bottom-bar';
import { BarFontScaleLimit, FontScaleLimit } from './font-scale-limit';
import { IconButton } from './icon-button';
import { KeyboardStickyView } from './keyboard';
import { OfflineTag } from './offline-tag';
import { Column, Row } from './stack';
import { Text } from './text';

/** The footer rides on the keyboard, so a focused input must scroll clear of both. */
export const FooterHeightContext = createContext(0);

type StackScreenProps = PropsWithChildren<{
  title: string;
  subtitle?: string;
  /** Icon buttons or a tag at the right of the title. */
  actions?: ReactNode;
  /** The main action. It stays at the bottom, above the keyboard. */
  footer?: ReactNode;
}>;

/** The frame of every pushed screen. Its child is a `ScrollBody` or a `PagedList`. */
export function StackScreen({ title, subtitle, actions, footer, children }: StackScreenProps) {
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const safeArea = { paddingTop: insets.top, paddingBottom: footer ? 0 : insets.bottom };

  return (
    <View style={[styles.screen, safeArea]}>
      <BarFontScaleLimit>
        <Row gap="xs" style={styles.header}>
          <IconButton icon="chevron-back" label="Back" onPress={navigateBack} />
          <Column fill style={styles.titles}>
            <Text role="heading" variant="heading" numberOfLines={2}>
              {title}
            </Text>
            <Row wrap gap="xs">
              {subtitle ? (
                <Text variant="small" color="secondaryText" numberOfLines={2}>
                  {subtitle}
                </Text>
              ) : null}
              <OfflineTag />
            </Row>
          </Column>
          <Row>{actions}</Row>
        </Row>
      </BarFontScaleLimit>
      <Column fill>
        <FooterHeightContext value={footer ? footerHeight : 0}>{children}</FooterHeightContext>
      </Column>
      {footer ? (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <BottomBar>
            <Column
              gap="sm"
              style={styles.footer}
              onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
            >
              <FontScaleLimit>{footer}</FontScaleLimit>
            </Column>
          </BottomBar>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
  header: { paddingTop: spacing.lg, paddingBottom: spacing.sm, paddingHorizontal: spacing.gutter },
  titles: { marginLeft: spacing.sm },
  footer: { paddingTop: spacing.md, paddingBottom: spacing.lg, paddingHorizontal: spacing.gutter },
});
