import { useContentLayout } from '../useContentLayout';
import { useWindowDimensions } from 'react-native';
import { clampNumber } from '../../utils/arithmetic';

const SMALLEST_WINDOW_HEIGHT = 568;
const SHORT_WINDOW_HEIGHT = 700;
const REFERENCE_WINDOW_HEIGHT = 844;
const MIN_SCALE = 0.5;
const MAX_SCALE = 1.5;

interface SceneLayout {
  /** A factor for the size of pictures: 0.5 on the smallest phone, 1 on a typical one and up to 1.5 on a tablet. */
  sceneScale: number;
  /** True where a game needs smaller text or fewer pictures to fit without scrolling. */
  isShortScreen: boolean;
}

export function useSceneLayout(): SceneLayout {
  const { height } = useWindowDimensions();
  const { isTablet } = useContentLayout();
  const fraction =
    (height - SMALLEST_WINDOW_HEIGHT) /
    (REFERENCE_WINDOW_HEIGHT - SMALLEST_WINDOW_HEIGHT);
  return {
    sceneScale: clampNumber(
      MIN_SCALE + (1 - MIN_SCALE) * fraction,
      MIN_SCALE,
      isTablet ? MAX_SCALE : 1,
    ),
    isShortScreen: height < SHORT_WINDOW_HEIGHT,
  };
}
