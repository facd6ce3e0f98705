import { type ListEntry, MixedList } from '../../components/layout/MixedList';
import { listQuestStudentEntries } from '../../components/teacher/listQuestStudentEntries';
import { QuestBanner } from '../../components/teacher/QuestBanner';
import { QuestDetails } from '../../components/teacher/QuestDetails';
import { Skeleton } from '../../components/feedback/Skeleton';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  type ClassQuestReport,
  classQuestsApi,
  useDeleteClassQuestMutation,
} from '../../api/generated/classQuestsApi';
import { IconButton } from '../../components/common/IconButton';
import { SegmentedTabs } from '../../components/common/SegmentedTabs';
import { QueryContent } from '../../components/feedback/QueryContent';
import { Screen } from '../../components/layout/Screen';
import { RequestDialog } from '../../components/teacher/RequestDialog';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { usePolling } from '../../hooks/usePolling';
import type { ScreenProps } from '../../navigation/types';

const TAB_NAMES = ['progress', 'details'] as const;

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

  function listEntries(report: ClassQuestReport): ListEntry[] {
    const tabs = (
      <SegmentedTabs
        tabs={TAB_NAMES.map(value => ({ value, label: t(`tabs.${value}`) }))}
        value={tab}
        onChange={setTab}
      />
    );
    const tabEntries: ListEntry[] =
      tab === 'progress'
        ? listQuestStudentEntries(t, report)
        : [
            {
              key: 'details',
              layout: 'block',
              element: <QuestDetails report={report} />,
            },
          ];
    return [
      {
        key: 'banner',
        layout: 'block',
        element: <QuestBanner report={report} />,
      },
      { key: 'tabs', layout: 'block', element: tabs },
      ...tabEntries,
    ];
  }

  return (
    <Screen
      title={t('quests.reportTitle')}
      backdrop="sky"
      isScrollable={false}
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
      <QueryContent
        query={query}
        offlineMessage={t('offline')}
        skeleton={<Skeleton blockHeights={[320, 160]} />}
      >
        {report => <MixedList entries={listEntries(report)} />}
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
