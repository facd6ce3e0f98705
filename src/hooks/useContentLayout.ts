import { useWindowDimensions } from 'react-native';
import { sizes, spacing } from '../theme/tokens';

export interface ContentLayout {
  /** Width between the screen margins, in points. */
  contentWidth: number;
  isTablet: boolean;
}

export function useContentLayout(): ContentLayout {
  const { width } = useWindowDimensions();
  return {
    contentWidth: Math.min(width, sizes.maxContentWidth) - 2 * spacing.lg,
    isTablet: width >= sizes.tabletBreakpoint,
  };
}
