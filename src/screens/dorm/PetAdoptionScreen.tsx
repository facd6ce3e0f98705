import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { type PetSpecies, petsApi } from '../../api/generated/petsApi';
import { Button } from '../../components/common/Button';
import { QueryContent } from '../../components/feedback/QueryContent';
import { Screen } from '../../components/layout/Screen';
import {
  PetNameField,
  type PetNameValues,
} from '../../components/pets/PetNameField';
import { SpeciesPicker } from '../../components/pets/SpeciesPicker';
import { useCachedQuery } from '../../hooks/useCachedQuery';
import { useWrite } from '../../hooks/useWrite';
import type { ScreenProps } from '../../navigation/types';
import { adoptPetWrite } from '../../store/writes/dormWrites';

export function PetAdoptionScreen({
  navigation,
}: ScreenProps<'PetAdoption'>): ReactElement {
  const { t } = useTranslation('dorm');
  const query = useCachedQuery(petsApi.endpoints.getPetCare, undefined);
  const adoptPet = useWrite(adoptPetWrite);
  const [species, setSpecies] = useState<PetSpecies>('dragon');
  const { control, handleSubmit } = useForm<PetNameValues>({
    defaultValues: { name: '' },
  });
  const submitAdoption = handleSubmit(({ name }) => {
    adoptPet({ body: { species, name: name.trim() } });
    navigation.goBack();
  });

  return (
    <Screen
      title={t('pet.adoptTitle')}
      backdrop="sky"
      footer={
        query.data && (
          <Button
            label={t(`pet.species.${species}.adopt`)}
            isDisabled={query.data.pet !== null}
            onPress={submitAdoption}
          />
        )
      }
    >
      <QueryContent query={query}>
        {care => (
          <>
            <SpeciesPicker value={species} onChange={setSpecies} />
            <PetNameField
              control={control}
              maxLength={care.maxNameLength}
              onSubmit={submitAdoption}
            />
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
