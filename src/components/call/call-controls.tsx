import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Icon, type IconName } from '@/components/ui/icon';
import { Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { type ColorName, colors, radii, sizes, spacing } from '@/constants/theme';
import { useAccount } from '@/data/account-context';
import type { Call } from '@/data/call/call';

const PALETTES = {
  normal: { icon: 'inverseText', fill: 'secondaryText' },
  active: { icon: 'text', fill: 'card' },
  danger: { icon: 'inverseText', fill: 'bad' },
} satisfies Record<string, { icon: ColorName; fill: ColorName }>;

export function CallControls({ call, onHangUp }: { call: Call; onHangUp: () => void }) {
  const { banners } = useAccount();
  const { isMuted, isCameraOn } = useStore(call.store, (state) => state.localMedia);

  function switchCamera(): void {
    call
      .switchCamera()
      .catch(() =>
        banners.showBanner({ tone: 'bad', title: "We couldn't open the other camera." }),
      );
  }

  return (
    <Row gap="xs" align="flex-start" style={styles.bar}>
      <ControlButton
        label={isMuted ? 'Unmute' : 'Mute'}
        icon={isMuted ? 'mic-off' : 'mic'}
        variant={isMuted ? 'active' : 'normal'}
        onPress={() => call.setLocalMedia({ isMuted: !isMuted })}
      />
      <ControlButton
        label={isCameraOn ? 'Stop video' : 'Start video'}
        icon={isCameraOn ? 'videocam' : 'videocam-off'}
        variant={isCameraOn ? 'normal' : 'active'}
        onPress={() => call.setLocalMedia({ isCameraOn: !isCameraOn })}
      />
      <ControlButton
        label="Switch"
        accessibilityLabel="Switch camera"
        icon="camera-reverse"
        variant="normal"
        // Android cannot switch a camera that is not capturing.
        disabled={!isCameraOn}
        onPress={switchCamera}
      />
      <ControlButton label="Hang up" icon="call" variant="danger" onPress={onHangUp} />
    </Row>
  );
}

type ControlButtonProps = {
  label: string;
  accessibilityLabel?: string;
  icon: IconName;
  variant: keyof typeof PALETTES;
  disabled?: boolean;
  onPress: () => void;
};

function ControlButton(props: ControlButtonProps) {
  const { label, accessibilityLabel = label, icon, variant, disabled, onPress } = props;
  const palette = PALETTES[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel}
      disabled={disabled}
      onPress={onPress}
      style={[styles.button, disabled && styles.disabled]}
    >
      <View
        style={[
          styles.circle,
          { backgroundColor: colors[palette.fill] },
          icon === 'call' && styles.handsetDown,
        ]}
      >
        <Icon name={icon} size={24} color={palette.icon} />
      </View>
      <Text variant="caption" weight="medium" color="inverseText" align="center">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: {
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.sheet,
    backgroundColor: colors.stageControl,
  },
  button: { flex: 1, alignItems: 'center', gap: spacing.xs },
  disabled: { opacity: 0.4 },
  circle: {
    width: sizes.control,
    height: sizes.control,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  handsetDown: { transform: [{ rotate: '135deg' }] },
});
