import { useWindowDimensions } from 'react-native';
import { sizes } from '@/constants/theme';

/** Whether the window is wide enough for side navigation and panes side by side. */
export function useIsDesk(): boolean {
  return useWindowDimensions().width >= sizes.desk;
}
