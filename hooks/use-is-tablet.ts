import { useWindowDimensions } from 'react-native';

import { SIZES } from '@/constants/sizes';

/** Follows the window rather than the device, so that rotation and split view change the layout. */
export function useIsTablet(): boolean {
  return useWindowDimensions().width >= SIZES.minTabletWidth;
}
