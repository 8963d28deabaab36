import { useWindowDimensions } from 'react-native';

const MIN_SCALED_WIDTH = 270;

/** Whether text is so large for the screen that a row should stack its parts and drop its avatar. */
export function useIsTextLarge(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_SCALED_WIDTH;
}
