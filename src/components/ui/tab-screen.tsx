import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, radii, sizes, spacing } from '@/constants/theme';

import { BarFontScaleLimit } from './font-scale-limit';
import { OfflineTag } from './offline-tag';
import { Column, Row } from './stack';
import { Text } from './text';

type TabScreenProps = PropsWithChildren<{
  title: string;
  subtitle?: ReactNode;
  /** Icon buttons at the right of the title. */
  actions?: ReactNode;
}>;

/** The frame of a tab. Its child is a `ScrollBody` or a `PagedList`. */
export function TabScreen({ title, subtitle, actions, children }: TabScreenProps) {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <View style={styles.corner} />
      <BarFontScaleLimit>
        <Row style={styles.header}>
          <Column fill>
            <Row wrap>
              <Text role="heading" variant="title">
                {title}
              </Text>
              {!subtitle && <OfflineTag />}
            </Row>
            {subtitle ? (
              <Row wrap>
                {subtitle}
                <OfflineTag />
              </Row>
            ) : null}
          </Column>
          {actions}
        </Row>
      </BarFontScaleLimit>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
  corner: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: 150,
    height: 130,
    borderBottomLeftRadius: radii.pill,
    backgroundColor: colors.tint,
    opacity: 0.7,
  },
  header: {
    minHeight: sizes.touchTarget + spacing.gutter + spacing.sm,
    paddingTop: spacing.gutter,
    paddingBottom: spacing.sm,
    paddingHorizontal: spacing.gutter,
  },
});
