import { useWindowDimensions } from 'react-native';
import { sizes } from '../constants/theme';

export function useIsNarrowWindow(): boolean {
  return useWindowDimensions().width < sizes.narrowBreakpoint;
}
