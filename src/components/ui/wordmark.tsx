import Svg, { Circle } from 'react-native-svg';

import { colors } from '@/constants/theme';

import { Row } from './stack';
import { Text } from './text';

export function Wordmark() {
  return (
    <Row role="img" aria-label="Loupe" accessible>
      <Svg width={34} height={34} viewBox="0 0 100 100">
        <Circle cx={50} cy={50} r={42} fill="none" stroke={colors.accent} strokeWidth={14} />
        <Circle cx={61} cy={40} r={11} fill={colors.accent} />
      </Svg>
      <Text variant="title" color="accent" allowFontScaling={false}>
        Loupe
      </Text>
    </Row>
  );
}
