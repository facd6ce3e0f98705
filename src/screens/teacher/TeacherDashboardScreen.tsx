import { type ListEntry, MixedList } from '../../components/layout/MixedList';
import { listWaitingEntries } from '../../components/teacher/listWaitingEntries';
import { SchoolBanner } from '../../components/teacher/SchoolBanner';
import Plus from 'lucide-react-native/icons/plus';
import Settings from 'lucide-react-native/icons/settings';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { classesApi, type ClassSummary } from '../../api/generated/classesApi';
import { Button } from '../../components/common/Button';
import { IconButton } from '../../components/common/IconButton';
import { QueryContent } from '../../components/feedback/QueryContent';
import { Skeleton } from '../../components/feedback/Skeleton';
import { StateMessage } from '../../components/feedback/StateMessage';
import { Screen } from '../../components/layout/Screen';
import { ClassCard } from '../../components/teacher/ClassCard';
import { ClassNameSheet } from '../../components/teacher/ClassNameSheet';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { usePolling } from '../../hooks/usePolling';
import type { ScreenProps } from '../../navigation/types';

export function TeacherDashboardScreen({
  navigation,
}: ScreenProps<'TeacherDashboard'>): ReactElement {
  const { t } = useTranslation('teacher');
  const query = useLiveQuery(
    classesApi.endpoints.getTeacherOverview,
    undefined,
  );
  usePolling(query.refetch);
  const [isCreating, setIsCreating] = useState(false);

  function openClass(classId: string): void {
    navigation.navigate('SchoolClass', { classId });
  }

  function listClassEntries(classes: ClassSummary[]): ListEntry[] {
    if (classes.length === 0) {
      const element = (
        <StateMessage
          pose="hello"
          title={t('dashboard.emptyTitle')}
          message={t('dashboard.emptyMessage')}
        />
      );
      return [{ key: 'empty', layout: 'block', element }];
    }
    return classes.map(summary => ({
      key: summary.id,
      layout: 'card',
      element: (
        <ClassCard summary={summary} onPress={() => openClass(summary.id)} />
      ),
    }));
  }

  return (
    <Screen
      title={t('dashboard.title')}
      leading="none"
      backdrop="sky"
      isScrollable={false}
      headerRight={
        <IconButton
          icon={Settings}
          label={t('dashboard.settings')}
          onPress={() => navigation.navigate('Settings')}
        />
      }
      footer={
        query.data && (
          <Button
            label={t('dashboard.newClass')}
            icon={Plus}
            onPress={() => setIsCreating(true)}
          />
        )
      }
    >
      <QueryContent
        query={query}
        offlineMessage={t('offline')}
        skeleton={<Skeleton blockHeights={[88, 130, 130]} />}
      >
        {({ classes, unassignedStudents }) => (
          <MixedList
            entries={[
              { key: 'school', layout: 'block', element: <SchoolBanner /> },
              ...listClassEntries(classes),
              ...listWaitingEntries(t, unassignedStudents),
            ]}
          />
        )}
      </QueryContent>
      <ClassNameSheet
        isOpen={isCreating}
        onClose={() => setIsCreating(false)}
        onSaved={({ id }) => openClass(id)}
      />
    </Screen>
  );
}
