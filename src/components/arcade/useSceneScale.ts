import { useWindowDimensions } from 'react-native';
import { clampNumber } from '../../games/arithmetic';

const SMALLEST_WINDOW_HEIGHT = 568;
const REFERENCE_WINDOW_HEIGHT = 844;
const MIN_SCALE = 0.5;

/** Returns a factor for the size of pictures: 0.5 on the smallest phone, rising to 1. */
export function useSceneScale(): number {
  const { height } = useWindowDimensions();
  const fraction =
    (height - SMALLEST_WINDOW_HEIGHT) /
    (REFERENCE_WINDOW_HEIGHT - SMALLEST_WINDOW_HEIGHT);
  return MIN_SCALE + (1 - MIN_SCALE) * clampNumber(fraction, 0, 1);
}
