import { useWindowDimensions } from 'react-native';
import { fontScales } from '../constants/theme';

/** Whether the phone's text size is so large that rows must stack and drop their decoration. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale >= fontScales.large;
}
