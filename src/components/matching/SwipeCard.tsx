import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { CardAnswer, InterestCard } from '../../api/generated/matchingApi';
import { colors, radii, spacing, springConfig } from '../../theme/tokens';
import { ThemedText } from '../common/ThemedText';
import { CardFace } from './CardFace';
import {
  getCardTransform,
  resolveSwipe,
  SWIPE_DISTANCE,
} from './swipeGeometry';

interface SwipeCardProps {
  card: InterestCard;
  /** `releaseX` is how far the card had been dragged, in points. */
  onSwipe: (answer: CardAnswer, releaseX: number) => void;
}

export function SwipeCard({ card, onSwipe }: SwipeCardProps): ReactElement {
  const { t } = useTranslation('matching');
  const dragX = useSharedValue(0);

  const pan = usePanGesture({
    onUpdate: ({ translationX }) => {
      dragX.value = translationX;
    },
    onDeactivate: ({ canceled, velocityX }) => {
      const answer = canceled
        ? undefined
        : resolveSwipe(dragX.value, velocityX);
      if (answer) {
        scheduleOnRN(onSwipe, answer, dragX.value);
      } else {
        dragX.value = withSpring(0, springConfig);
      }
    },
  });
  const dragStyle = useAnimatedStyle(() => ({
    transform: getCardTransform(dragX.value, 0),
  }));
  const yesStyle = useAnimatedStyle(() => ({
    opacity: Math.max(0, dragX.value) / SWIPE_DISTANCE,
  }));
  const noStyle = useAnimatedStyle(() => ({
    opacity: Math.max(0, -dragX.value) / SWIPE_DISTANCE,
  }));

  return (
    <GestureDetector gesture={pan}>
      <Animated.View style={[styles.card, dragStyle]}>
        <CardFace card={card} />
        <Animated.View
          aria-hidden
          style={[styles.stamp, styles.yesStamp, yesStyle]}
        >
          <ThemedText
            variant="heading"
            color={colors.textOnAccent}
            selectable={false}
          >
            {t('quiz.answers.yes')}
          </ThemedText>
        </Animated.View>
        <Animated.View
          aria-hidden
          style={[styles.stamp, styles.noStamp, noStyle]}
        >
          <ThemedText
            variant="heading"
            color={colors.textOnAccent}
            selectable={false}
          >
            {t('quiz.answers.no')}
          </ThemedText>
        </Animated.View>
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1 },
  stamp: {
    position: 'absolute',
    top: spacing.xl,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
  yesStamp: {
    left: spacing.xl,
    backgroundColor: colors.success,
    transform: [{ rotate: '-12deg' }],
  },
  noStamp: {
    right: spacing.xl,
    backgroundColor: colors.error,
    transform: [{ rotate: '12deg' }],
  },
});
