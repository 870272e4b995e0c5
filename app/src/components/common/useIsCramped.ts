import { useWindowDimensions } from 'react-native';

/** In points at the standard text size. */
const NARROWEST_FOR_COLUMNS = 260;

/** True when text is so large for the screen that it needs a row's whole width. */
export function useIsCramped(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < NARROWEST_FOR_COLUMNS;
}
