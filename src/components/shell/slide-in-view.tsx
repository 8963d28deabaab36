import { useEffect, useState } from 'react';
import { Animated, Platform, type ViewProps } from 'react-native';

import { animation, spacing } from '@/constants/theme';
import { useIsMotionReduced } from '@/hooks/use-is-motion-reduced';

const TIMING = {
  toValue: 1,
  duration: animation.durationMs,
  useNativeDriver: Platform.OS !== 'web',
};

/** Fades in from above when it mounts. */
export function SlideInView({ style, ...props }: ViewProps) {
  const isMotionReduced = useIsMotionReduced();
  const [progress] = useState(() => new Animated.Value(isMotionReduced ? 1 : 0));
  useEffect(() => Animated.timing(progress, TIMING).start(), [progress]);

  const translateY = progress.interpolate({ inputRange: [0, 1], outputRange: [-spacing.xl, 0] });
  return (
    <Animated.View style={[style, { opacity: progress, transform: [{ translateY }] }]} {...props} />
  );
}
