import { useWindowDimensions } from 'react-native';
import { sizes, spacing } from '../theme/tokens';

const NARROW_BREAKPOINT = 360;

export interface ContentLayout {
  /** Width between the screen margins, in points. */
  contentWidth: number;
  /** True on the smallest phones, where a row gives up its picture to fit its text. */
  isNarrow: boolean;
  isTablet: boolean;
}

export function useContentLayout(): ContentLayout {
  const { width } = useWindowDimensions();
  return {
    contentWidth: Math.min(width, sizes.maxContentWidth) - 2 * spacing.lg,
    isNarrow: width < NARROW_BREAKPOINT,
    isTablet: width >= sizes.tabletBreakpoint,
  };
}
