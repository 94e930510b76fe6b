import { useWindowDimensions } from 'react-native';

const MIN_WIDE_WIDTH = 350;

/** Whether the screen, at the current font scale, lacks room for a name beside an amount. */
export function useIsNarrow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_WIDE_WIDTH;
}
