import { useWindowDimensions } from 'react-native';

/** Whether the phone's text size calls for a roomier layout. */
export function useLargeText(): boolean {
  return useWindowDimensions().fontScale > 1.2;
}
