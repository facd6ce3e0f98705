import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { petsApi, type PetSpecies } from '../../api/generated/petsApi';
import { Button } from '../../components/common/Button';
import { QueryContent } from '../../components/feedback/QueryContent';
import { Screen } from '../../components/layout/Screen';
import {
  PetNameField,
  type PetNameValues,
} from '../../components/pets/PetNameField';
import { SpeciesPicker } from '../../components/pets/SpeciesPicker';
import { useCachedQuery } from '../../hooks/useCachedQuery';
import { useDraftForm } from '../../hooks/useDraftForm';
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
  const { form, clearDraft } = useDraftForm<PetNameValues>('petName', {
    name: '',
  });
  const submitAdoption = form.handleSubmit(({ name }) => {
    adoptPet({ body: { species, name: name.trim() } });
    clearDraft();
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
              control={form.control}
              maxLength={care.maxNameLength}
              onSubmit={submitAdoption}
            />
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
