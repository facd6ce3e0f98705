import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { classesApi } from '../../api/generated/classesApi';
import { Button } from '../../components/common/Button';
import { SegmentedTabs } from '../../components/common/SegmentedTabs';
import { QueryContent } from '../../components/feedback/QueryContent';
import { Screen } from '../../components/layout/Screen';
import { InsightsTab } from '../../components/teacher/InsightsTab';
import { ManageTab } from '../../components/teacher/ManageTab';
import { QuestsTab } from '../../components/teacher/QuestsTab';
import { StudentsTab } from '../../components/teacher/StudentsTab';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { usePolling } from '../../hooks/usePolling';
import type { ScreenProps } from '../../navigation/types';

const TAB_NAMES = ['students', 'quests', 'insights', 'manage'] as const;

export function SchoolClassScreen({
  navigation,
  route,
}: ScreenProps<'SchoolClass'>): ReactElement {
  const { t } = useTranslation('teacher');
  const { classId, tab = 'students' } = route.params;
  const query = useLiveQuery(classesApi.endpoints.getClass, { classId });
  usePolling(query.refetch);

  return (
    <Screen
      title={query.data?.name ?? t('manage.classTitle')}
      backdrop="sky"
      isScrollable={tab !== 'students'}
      headerRight={
        query.data && (
          <Button
            label={t('code.title')}
            variant="secondary"
            isCompact
            onPress={() => navigation.navigate('ClassCode', { classId })}
          />
        )
      }
      footer={
        query.data &&
        tab === 'quests' && (
          <Button
            label={t('quests.set')}
            icon={Plus}
            onPress={() => navigation.navigate('QuestPicker', { classId })}
          />
        )
      }
    >
      <SegmentedTabs
        tabs={TAB_NAMES.map(value => ({ value, label: t(`tabs.${value}`) }))}
        value={tab}
        onChange={value => navigation.setParams({ tab: value })}
      />
      <QueryContent query={query} offlineMessage={t('offline')}>
        {detail => (
          <>
            {tab === 'students' && <StudentsTab detail={detail} />}
            {tab === 'quests' && <QuestsTab classId={classId} />}
            {tab === 'insights' && <InsightsTab detail={detail} />}
            {tab === 'manage' && <ManageTab detail={detail} />}
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
