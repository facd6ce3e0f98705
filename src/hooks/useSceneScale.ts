import { useWindowDimensions } from 'react-native';
import { useContentLayout } from './useContentLayout';

const MAX_HEIGHT_FRACTION = 0.25;

/** Returns the factor that fits a drawing of `width` by `height` units above a screen's content. */
export function useSceneScale(width: number, height: number): number {
  return Math.min(
    useContentLayout().contentWidth / width,
    (useWindowDimensions().height * MAX_HEIGHT_FRACTION) / height,
  );
}
