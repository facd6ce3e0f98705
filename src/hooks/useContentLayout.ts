import { useWindowDimensions } from 'react-native';
import { sizes, spacing } from '../theme/tokens';

const NARROW_BREAKPOINT = 360;
const TALL_BREAKPOINT = 1000;

export interface ContentLayout {
  /** Width between the screen margins, in points. */
  contentWidth: number;
  /** True on the smallest phones, where a row gives up its picture to fit its text. */
  isNarrow: boolean;
  isTablet: boolean;
  /** True on an upright tablet, where a scene grows to use the height. */
  isTall: boolean;
}

export function useContentLayout(): ContentLayout {
  const { width, height } = useWindowDimensions();
  return {
    contentWidth: Math.min(width, sizes.maxContentWidth) - 2 * spacing.lg,
    isNarrow: width < NARROW_BREAKPOINT,
    isTablet: width >= sizes.tabletBreakpoint,
    isTall: height >= TALL_BREAKPOINT,
  };
}
