import Trash2 from 'lucide-react-native/icons/trash-2';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  type PlacementDetail,
  type PlacementLimits,
  placementsApi,
} from '../../api/generated/placementsApi';
import { Button } from '../../components/common/Button';
import { IconButton } from '../../components/common/IconButton';
import { ConfirmDialog } from '../../components/feedback/ConfirmDialog';
import { QueryContent } from '../../components/feedback/QueryContent';
import { Screen } from '../../components/layout/Screen';
import {
  PlacementFields,
  type PlacementValues,
} from '../../components/tasks/PlacementFields';
import { useCachedQuery } from '../../hooks/useCachedQuery';
import { useDraftStorage } from '../../hooks/useDraftStorage';
import { useWrite } from '../../hooks/useWrite';
import type { ScreenProps } from '../../navigation/types';
import { useServices } from '../../services/ServicesContext';
import {
  deletePlacementWrite,
  getPlacementDraftKey,
  savePlacementWrite,
} from '../../store/writes/tasksWrites';

const EMPTY_VALUES: PlacementValues = {
  organisation: '',
  role: '',
  startedOn: '',
  dayCount: '',
  skill: 'teamwork',
  reflection: '',
};

function toFormValues({
  organisation,
  role,
  startedOn,
  dayCount,
  skill,
  reflection,
}: PlacementDetail): PlacementValues {
  return {
    organisation,
    role,
    startedOn,
    dayCount: String(dayCount),
    skill,
    reflection,
  };
}

interface PlacementEditorProps {
  placement?: PlacementDetail;
  limits: PlacementLimits;
  onDone: () => void;
}

function PlacementEditor({
  placement,
  limits,
  onDone,
}: PlacementEditorProps): ReactElement {
  const { t } = useTranslation(['tasks', 'common']);
  const { ids } = useServices();
  const savePlacement = useWrite(savePlacementWrite);
  const deletePlacement = useWrite(deletePlacementWrite);
  const [placementId] = useState(() => placement?.id ?? ids.createUuid());
  const { readDraft, saveDraft, clearDraft } = useDraftStorage<PlacementValues>(
    getPlacementDraftKey(placement?.id),
  );
  const form = useForm({
    defaultValues:
      readDraft() ?? (placement ? toFormValues(placement) : EMPTY_VALUES),
  });
  const [isConfirming, setIsConfirming] = useState(false);

  function submitPlacement(values: PlacementValues): void {
    savePlacement({
      placementId,
      body: { ...values, dayCount: Number(values.dayCount) },
    });
    clearDraft();
    onDone();
  }

  function confirmDeletion(): void {
    setIsConfirming(false);
    deletePlacement({ placementId });
    clearDraft();
    onDone();
  }

  return (
    <Screen
      title={t(placement ? 'placements.edit' : 'placements.add')}
      backdrop="careers"
      headerRight={
        placement && (
          <IconButton
            icon={Trash2}
            label={t('placements.remove')}
            onPress={() => setIsConfirming(true)}
          />
        )
      }
      footer={
        <Button
          label={t('common:actions.save')}
          onPress={form.handleSubmit(submitPlacement)}
        />
      }
    >
      <PlacementFields form={form} limits={limits} onChange={saveDraft} />
      <ConfirmDialog
        isOpen={isConfirming}
        isDestructive
        title={t('placements.removeTitle')}
        message={t('placements.removeMessage')}
        confirmLabel={t('common:actions.remove')}
        onConfirm={confirmDeletion}
        onCancel={() => setIsConfirming(false)}
      />
    </Screen>
  );
}

export function PlacementFormScreen({
  navigation,
  route,
}: ScreenProps<'PlacementForm'>): ReactElement {
  const { t } = useTranslation('tasks');
  const query = useCachedQuery(
    placementsApi.endpoints.listPlacements,
    undefined,
  );
  if (!query.data) {
    return (
      <Screen
        title={t(route.params ? 'placements.edit' : 'placements.add')}
        backdrop="careers"
      >
        <QueryContent query={query}>{() => null}</QueryContent>
      </Screen>
    );
  }
  const placement = query.data.items.find(
    item => item.id === route.params?.placementId,
  );
  return (
    <PlacementEditor
      placement={placement}
      limits={query.data.limits}
      onDone={navigation.goBack}
    />
  );
}
