import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 350;
const MIN_REGULAR_HEIGHT = 700;

/** Whether a narrow screen or a large text size leaves little room on a line. */
export function useIsCompactLayout(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}

export function useIsShortLayout(): boolean {
  return useWindowDimensions().height < MIN_REGULAR_HEIGHT;
}
