import { useTranslation } from 'react-i18next';
import type { PetCare } from '../../api/generated/petsApi';
import type { PetMood } from '../../components/pets/PetFace';
import { feedPetWrite } from '../../store/writes/dormWrites';
import { useCelebrationPause } from '../useCelebrationPause';
import { useFeedback } from '../useFeedback';
import { useToast } from '../useToast';
import { useWorld } from '../useWorld';
import { useWrite } from '../useWrite';
import { useTemporaryFlag } from './useTemporaryFlag';

const MEAL_DURATION_MS = 2600;

/** Returns the pet's mood, and a function that pays for a meal and shows the pet eating it. */
export function usePetMeal({ pet, mealPrice }: PetCare): {
  mood: PetMood;
  feedPet: () => void;
} {
  const { t } = useTranslation('dorm');
  const showToast = useToast();
  const playFeedback = useFeedback();
  const coinCount = useWorld().data?.stats.coins ?? 0;
  const queueMeal = useWrite(feedPetWrite);
  const [isEating, startEating] = useTemporaryFlag(MEAL_DURATION_MS);
  useCelebrationPause(isEating);

  function feedPet(): void {
    if (coinCount < mealPrice) {
      showToast('error', t('coinsNeeded', { count: mealPrice - coinCount }));
      return;
    }
    queueMeal({
      fedAt: new Date().toISOString(),
      remainingCoins: coinCount - mealPrice,
    });
    playFeedback('correct');
    startEating();
  }

  const restingMood = pet?.isHungry ? 'hungry' : 'happy';
  return { mood: isEating ? 'eating' : restingMood, feedPet };
}
