import { SECOND_MS } from '@loupe/domain/time/durations';
import { usePathname } from 'expo-router';
import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { Avatar } from '@/components/ui/avatar';
import { FontScaleLimit } from '@/components/ui/font-scale-limit';
import { IconButton } from '@/components/ui/icon-button';
import { ListRow } from '@/components/ui/list-row';
import { TONE_ICONS } from '@/components/ui/notice';
import { Column } from '@/components/ui/stack';
import { colors, radii, shadows, spacing } from '@/constants/theme';
import { useAccount } from '@/data/account-context';
import { openPath } from '@/lib/navigation';

import { SlideInView } from './slide-in-view';

const VISIBLE_MS = { accent: 5 * SECOND_MS, good: 3 * SECOND_MS, bad: 8 * SECOND_MS };

export function BannerHost() {
  const { store, hideBanner } = useAccount().banners;
  const { banner } = useStore(store);
  const insets = useSafeAreaInsets();
  const isTargetOpen = usePathname() === banner?.targetRoute;

  useEffect(() => {
    if (!banner) return;
    if (isTargetOpen) return hideBanner();
    AccessibilityInfo.announceForAccessibility(banner.title);
    const timer = setTimeout(hideBanner, VISIBLE_MS[banner.tone]);
    return () => clearTimeout(timer);
  }, [banner, isTargetOpen, hideBanner]);

  if (!banner || isTargetOpen) return null;
  const { tone, title, body, targetRoute, onOpen } = banner;

  function openTarget(path: string) {
    hideBanner();
    onOpen?.();
    openPath(path);
  }

  return (
    <SlideInView
      role={tone === 'bad' ? 'alert' : 'status'}
      style={[styles.banner, { top: insets.top + spacing.sm }]}
    >
      <Column fill>
        <FontScaleLimit>
          <ListRow
            title={title}
            subtitle={body}
            maxSubtitleLines={3}
            leading={<Avatar icon={TONE_ICONS[tone]} tone={tone} />}
            trailing={false}
            onPress={targetRoute ? () => openTarget(targetRoute) : undefined}
          />
        </FontScaleLimit>
      </Column>
      <IconButton icon="close" label="Dismiss" variant="plain" onPress={hideBanner} />
    </SlideInView>
  );
}

const styles = StyleSheet.create({
  banner: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    borderRadius: radii.card,
    backgroundColor: colors.card,
    boxShadow: shadows.raised,
  },
});
