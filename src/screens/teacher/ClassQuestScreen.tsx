import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  classQuestsApi,
  useDeleteClassQuestMutation,
} from '../../api/generated/classQuestsApi';
import { IconButton } from '../../components/common/IconButton';
import { RowCard } from '../../components/common/RowCard';
import { SegmentedTabs } from '../../components/common/SegmentedTabs';
import { Notice } from '../../components/feedback/Notice';
import { QueryContent } from '../../components/feedback/QueryContent';
import { Screen } from '../../components/layout/Screen';
import { RewardAmounts } from '../../components/quests/RewardAmounts';
import { LessonPlan } from '../../components/teacher/LessonPlan';
import { QuestProgressBar } from '../../components/teacher/QuestProgressBar';
import { QuestStudents } from '../../components/teacher/QuestStudents';
import { RequestDialog } from '../../components/teacher/RequestDialog';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { usePolling } from '../../hooks/usePolling';
import type { ScreenProps } from '../../navigation/types';

const TAB_NAMES = ['progress', 'plan'] as const;

export function ClassQuestScreen({
  navigation,
  route,
}: ScreenProps<'ClassQuest'>): ReactElement {
  const { t } = useTranslation('teacher');
  const query = useLiveQuery(
    classQuestsApi.endpoints.getClassQuest,
    route.params,
  );
  const [deleteQuest] = useDeleteClassQuestMutation();
  const [isDeleting, setIsDeleting] = useState(false);
  const [tab, setTab] = useState<(typeof TAB_NAMES)[number]>('progress');
  usePolling(query.refetch);

  return (
    <Screen
      title={t('quests.reportTitle')}
      backdrop="sky"
      headerRight={
        query.data && (
          <IconButton
            icon={Trash}
            label={t('quests.delete')}
            onPress={() => setIsDeleting(true)}
          />
        )
      }
    >
      <QueryContent query={query} offlineMessage={t('offline')}>
        {report => (
          <>
            <RowCard
              art={report.art}
              title={report.title}
              subtitle={report.goalDescriptions.join('\n')}
            >
              <RewardAmounts xp={report.xp} coins={report.coins} />
              <QuestProgressBar quest={report} />
            </RowCard>
            {report.note !== '' && (
              <Notice title={t('quests.note')} message={report.note} />
            )}
            {report.lessonSteps.length > 0 && (
              <SegmentedTabs
                tabs={TAB_NAMES.map(value => ({
                  value,
                  label: t(`tabs.${value}`),
                }))}
                value={tab}
                onChange={setTab}
              />
            )}
            {tab === 'plan' ? (
              <LessonPlan steps={report.lessonSteps} />
            ) : (
              <QuestStudents report={report} />
            )}
          </>
        )}
      </QueryContent>
      <RequestDialog
        isDestructive
        isOpen={isDeleting}
        title={t('quests.deleteTitle')}
        message={t('quests.deleteMessage')}
        confirmLabel={t('quests.deleteConfirm')}
        sendRequest={() => deleteQuest(route.params)}
        onSuccess={() => navigation.goBack()}
        onClose={() => setIsDeleting(false)}
      />
    </Screen>
  );
}
