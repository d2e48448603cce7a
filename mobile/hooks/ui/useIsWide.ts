import { useWindowDimensions } from 'react-native';
import { WIDE_WINDOW } from '@/constants/theme';

/** Whether the window has room for the side bar, and for a list beside the map or the details. */
export function useIsWide(): boolean {
  return useWindowDimensions().width >= WIDE_WINDOW;
}
