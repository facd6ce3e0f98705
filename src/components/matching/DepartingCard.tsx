import { type ReactElement, useEffect } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import type { CardAnswer, InterestCard } from '../../api/generated/matchingApi';
import { CardFace } from './CardFace';
import { getCardTransform } from '../common/swipeGeometry';

const DEPARTURE_MS = 320;
const DIRECTIONS: Record<CardAnswer, { x: number; y: number }> = {
  no: { x: -1, y: 0 },
  maybe: { x: 0, y: -1 },
  yes: { x: 1, y: 0 },
};

export interface Departure {
  card: InterestCard;
  answer: CardAnswer;
  releaseX: number;
}

/** A picture of the answered card, which flies away while the next card is already active. */
export function DepartingCard({
  card,
  answer,
  releaseX,
}: Departure): ReactElement {
  const { width } = useWindowDimensions();
  const direction = DIRECTIONS[answer];
  const progress = useSharedValue(0);

  useEffect(() => {
    progress.value = withTiming(1, { duration: DEPARTURE_MS });
  }, [progress]);
  const flightStyle = useAnimatedStyle(() => {
    const distance = progress.value * width;
    return {
      opacity: 1 - progress.value ** 3,
      transform: getCardTransform(
        releaseX + direction.x * distance,
        direction.y * distance,
      ),
    };
  });

  return (
    <Animated.View
      aria-hidden
      pointerEvents="none"
      style={[StyleSheet.absoluteFill, flightStyle]}
    >
      <CardFace card={card} />
    </Animated.View>
  );
}
