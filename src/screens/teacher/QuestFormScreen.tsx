import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { classQuestsApi } from '../../api/generated/classQuestsApi';
import { QueryContent } from '../../components/feedback/QueryContent';
import { Screen } from '../../components/layout/Screen';
import { QuestForm } from '../../components/teacher/QuestForm';
import { useCachedQuery } from '../../hooks/useCachedQuery';
import type { ScreenProps } from '../../navigation/types';

export function QuestFormScreen({
  route,
}: ScreenProps<'QuestForm'>): ReactElement {
  const { t } = useTranslation('teacher');
  const query = useCachedQuery(
    classQuestsApi.endpoints.getQuestOptions,
    undefined,
  );
  if (query.data) {
    return <QuestForm {...route.params} options={query.data} />;
  }
  return (
    <Screen title={t('quests.set')} backdrop="sky">
      <QueryContent query={query}>{() => null}</QueryContent>
    </Screen>
  );
}
