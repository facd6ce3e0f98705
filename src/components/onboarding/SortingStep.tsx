import { type ReactElement, useCallback, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { toApiError } from '../../api/apiError';
import { useAssignHouseMutation } from '../../api/generated/onboardingApi';
import { HOUSES } from '../../config/houses';
import { applyOpacity, radii, spacing } from '../../theme/tokens';
import { Art } from '../common/Art';
import { Glim } from '../common/Glim';
import { ThemedText } from '../common/ThemedText';
import { StateMessage } from '../feedback/StateMessage';
import { Screen } from '../layout/Screen';

const SUSPENSE_DURATION_MS = 2600;
const ORBIT_SIZE = 280;
const EMBLEM_SIZE = 76;

interface SortingStepProps {
  answers: string[];
  onSorted: (houseId: number) => void;
  onBack: () => void;
}

/** Circles the four houses around Glim while the server chooses one. */
export function SortingStep({
  answers,
  onSorted,
  onBack,
}: SortingStepProps): ReactElement {
  const { t } = useTranslation(['onboarding', 'common']);
  const isMotionReduced = useReducedMotion();
  const [assignHouse, { data, error }] = useAssignHouseMutation();
  const rotation = useSharedValue(0);
  const orbitStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${rotation.value}deg` }],
  }));
  const uprightStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${-rotation.value}deg` }],
  }));

  const requestHouse = useCallback(() => {
    rotation.value = 0;
    rotation.value = withTiming(720, {
      duration: SUSPENSE_DURATION_MS,
      easing: Easing.in(Easing.quad),
    });
    assignHouse({ body: { answers } });
  }, [answers, assignHouse, rotation]);

  useEffect(requestHouse, [requestHouse]);
  useEffect(() => {
    const timer =
      data &&
      setTimeout(
        () => onSorted(data.houseId),
        isMotionReduced ? 0 : SUSPENSE_DURATION_MS,
      );
    return () => clearTimeout(timer);
  }, [data, isMotionReduced, onSorted]);

  if (error) {
    return (
      <Screen backdrop="sky" onLeadingPress={onBack}>
        <StateMessage
          title={t('quiz.failedTitle')}
          message={toApiError(error).message}
          action={{ label: t('common:actions.retry'), onPress: requestHouse }}
        />
      </Screen>
    );
  }
  return (
    <Screen backdrop="sky" leading="none" contentStyle={styles.content}>
      <View style={styles.stage}>
        <Animated.View style={[StyleSheet.absoluteFill, orbitStyle]}>
          {HOUSES.map((house, index) => {
            const radius = (ORBIT_SIZE - EMBLEM_SIZE) / 2;
            const angle = (index * Math.PI) / 2;
            const position = {
              left: radius * (1 + Math.sin(angle)),
              top: radius * (1 - Math.cos(angle)),
            };
            return (
              <Animated.View
                key={house.id}
                style={[
                  styles.emblem,
                  position,
                  { backgroundColor: applyOpacity(house.color, 0.4) },
                  uprightStyle,
                ]}
              >
                <Art name={house.art} size={EMBLEM_SIZE * 0.72} />
              </Animated.View>
            );
          })}
        </Animated.View>
        <Glim pose="think" size={128} />
      </View>
      <ThemedText role="status" variant="heading">
        {t('quiz.sorting')}
      </ThemedText>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', justifyContent: 'center', gap: spacing.xxl },
  stage: {
    width: ORBIT_SIZE,
    height: ORBIT_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  emblem: {
    position: 'absolute',
    width: EMBLEM_SIZE,
    height: EMBLEM_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
