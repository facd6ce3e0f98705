export type SwipeSide = 'left' | 'right';

export const SWIPE_DISTANCE = 80;
const MOMENTUM_SECONDS = 0.1;
const POINTS_PER_DEGREE = 18;

/** Returns the side of a drag that ended at `offsetX`, counting its momentum, or undefined if it was too short. */
export function resolveSwipe(
  offsetX: number,
  velocityX: number,
): SwipeSide | undefined {
  'worklet';
  const projectedX = offsetX + velocityX * MOMENTUM_SECONDS;
  const isReturning = Math.sign(projectedX) !== Math.sign(offsetX);
  if (isReturning || Math.abs(projectedX) < SWIPE_DISTANCE) {
    return undefined;
  }
  return projectedX > 0 ? 'right' : 'left';
}

export function getCardTransform(
  offsetX: number,
  offsetY: number,
): [{ translateX: number }, { translateY: number }, { rotate: string }] {
  'worklet';
  return [
    { translateX: offsetX },
    { translateY: offsetY },
    { rotate: `${offsetX / POINTS_PER_DEGREE}deg` },
  ];
}
