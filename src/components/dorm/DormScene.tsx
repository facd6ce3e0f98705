import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Dorm } from '../../api/generated/dormApi';
import type { PetCare } from '../../api/generated/petsApi';
import { usePetMeal } from '../../hooks/pets/usePetMeal';
import { sizes } from '../../theme/tokens';
import { Art } from '../common/Art';
import { Floating } from '../common/Floating';
import { RowCard } from '../common/RowCard';
import { SpringPressable } from '../common/SpringPressable';
import { PetCard } from '../pets/PetCard';
import { PetFigure } from '../pets/PetFigure';
import { RoomPet } from '../pets/RoomPet';
import { DormRoom } from './DormRoom';

interface DormSceneProps {
  dorm: Dorm;
  care: PetCare;
}

/** The room with its pet and the pet's card, or with an invitation to adopt one. */
export function DormScene({ dorm, care }: DormSceneProps): ReactElement {
  const { t } = useTranslation('dorm');
  const navigation = useNavigation();
  const { mood, feedPet } = usePetMeal(care);
  const { pet } = care;
  const openAdoption = (): void => navigation.navigate('PetAdoption');

  function renderPet(size: number): ReactElement {
    return pet ? (
      <RoomPet pet={pet} mood={mood} size={size} />
    ) : (
      <SpringPressable
        aria-label={t('pet.openParcel')}
        onPress={openAdoption}
        style={styles.parcel}
      >
        <Floating durationMs={700}>
          <Art name="wrapped_gift" size={size * 0.62} />
        </Floating>
      </SpringPressable>
    );
  }

  return (
    <>
      <DormRoom dorm={dorm} renderPet={renderPet} />
      {pet ? (
        <PetCard care={care} pet={pet} mood={mood} onFeed={feedPet} />
      ) : (
        <RowCard
          leading={<PetFigure species="dragon" size={sizes.control} />}
          title={t('pet.adoptTitle')}
          subtitle={t('pet.adoptHint')}
          onPress={openAdoption}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  parcel: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
});
