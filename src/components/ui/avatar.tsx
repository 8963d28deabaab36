import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, type Tone, tones } from '@/constants/theme';

import { Icon, type IconName } from './icon';
import { Text } from './text';

type AvatarProps = ({ name: string } | { icon: IconName }) & { tone?: Tone };

/** A decorative circle with a person's initial or an icon. */
export function Avatar({ tone = 'accent', ...content }: AvatarProps) {
  const { text, fill } = tones[tone];
  return (
    <View style={[styles.circle, { backgroundColor: colors[fill] }]} aria-hidden>
      {'icon' in content ? (
        <Icon name={content.icon} color={text} />
      ) : (
        <Text weight="bold" color={text} maxFontSizeMultiplier={1.4}>
          {[...content.name][0]?.toUpperCase()}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
