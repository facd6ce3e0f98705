import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import type { PetSummary } from '../../api/generated/petsApi';
import { useTemporaryFlag } from '../../hooks/pets/useTemporaryFlag';
import { useFeedback } from '../../hooks/useFeedback';
import { useLoopProgress } from '../../hooks/useLoopProgress';
import { Art } from '../common/Art';
import { PopIn } from '../common/PopIn';
import { SpringPressable } from '../common/SpringPressable';
import type { PetMood } from './PetFace';
import { PetFigure } from './PetFigure';

const BREATH_DURATION_MS = 1600;
const CHEW_DURATION_MS = 220;
const HEARTS_DURATION_MS = 1400;
/** Position and size as fractions of the pet's size. */
const HEARTS = [
  { x: 0, y: 0.08, size: 0.18 },
  { x: 0.4, y: -0.16, size: 0.22 },
  { x: 0.8, y: 0, size: 0.16 },
];

interface RoomPetProps {
  pet: PetSummary;
  mood: PetMood;
  size: number;
}

/** The pet on its rug. It breathes, chews, and shows hearts when it is stroked. */
export function RoomPet({ pet, mood, size }: RoomPetProps): ReactElement {
  const { t } = useTranslation('dorm');
  const playFeedback = useFeedback();
  const [isStroked, showHearts] = useTemporaryFlag(HEARTS_DURATION_MS);
  const progress = useLoopProgress(
    mood === 'eating' ? CHEW_DURATION_MS : BREATH_DURATION_MS,
  );
  const breathStyle = useAnimatedStyle(() => ({
    transform: [{ scaleY: 1 + 0.035 * progress.value }],
  }));

  function strokePet(): void {
    playFeedback('tap');
    showHearts();
  }

  return (
    <SpringPressable
      aria-label={t('pet.stroke', { name: pet.name })}
      onPress={strokePet}
    >
      <Animated.View style={[styles.figure, breathStyle]}>
        <PetFigure
          species={pet.species}
          mood={isStroked && mood === 'hungry' ? 'happy' : mood}
          size={size}
        />
      </Animated.View>
      {(isStroked || mood === 'eating') &&
        HEARTS.map((heart, index) => (
          <View
            key={index}
            style={[
              styles.heart,
              { left: heart.x * size, top: heart.y * size },
            ]}
          >
            <PopIn delayMs={index * 140} initialScale={0.2}>
              <Art name="sparkling_heart" size={heart.size * size} />
            </PopIn>
          </View>
        ))}
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  figure: { transformOrigin: 'bottom' },
  heart: { position: 'absolute' },
});
