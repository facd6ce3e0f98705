import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  type ActivityOption,
  classQuestsApi,
} from '../../api/generated/classQuestsApi';
import { RowCard } from '../../components/common/RowCard';
import { SegmentedTabs } from '../../components/common/SegmentedTabs';
import { QueryContent } from '../../components/feedback/QueryContent';
import { StateMessage } from '../../components/feedback/StateMessage';
import { SearchField } from '../../components/forms/SearchField';
import { Screen } from '../../components/layout/Screen';
import { VirtualList } from '../../components/layout/VirtualList';
import { LessonCard } from '../../components/teacher/LessonCard';
import { useCachedQuery } from '../../hooks/useCachedQuery';
import type { QuestChoice } from '../../navigation/routes/teacherRoutes';
import type { ScreenProps } from '../../navigation/types';

const TAB_NAMES = ['lessons', 'activities'] as const;

function filterActivities(
  activities: ActivityOption[],
  searchText: string,
): ActivityOption[] {
  const words = searchText.toLowerCase().split(/\s+/);
  return activities.filter(({ title, category }) =>
    words.every(word => `${title} ${category}`.toLowerCase().includes(word)),
  );
}

export function QuestPickerScreen({
  navigation,
  route,
}: ScreenProps<'QuestPicker'>): ReactElement {
  const { t } = useTranslation('teacher');
  const query = useCachedQuery(
    classQuestsApi.endpoints.getQuestOptions,
    undefined,
  );
  const [tab, setTab] = useState<(typeof TAB_NAMES)[number]>('lessons');
  const [searchText, setSearchText] = useState('');

  function openForm(choice: QuestChoice): void {
    navigation.navigate('QuestForm', { classId: route.params.classId, choice });
  }

  return (
    <Screen
      title={t('picker.title')}
      backdrop="sky"
      isScrollable={tab === 'lessons'}
    >
      <SegmentedTabs
        tabs={TAB_NAMES.map(value => ({ value, label: t(`picker.${value}`) }))}
        value={tab}
        onChange={setTab}
      />
      <QueryContent query={query}>
        {({ lessons, activities }) =>
          tab === 'lessons' ? (
            lessons.map(lesson => (
              <LessonCard
                key={lesson.id}
                lesson={lesson}
                onPress={() => openForm({ lesson })}
              />
            ))
          ) : (
            <>
              <SearchField
                label={t('picker.search')}
                initialText={searchText}
                onSearch={setSearchText}
              />
              <VirtualList
                key={searchText}
                data={filterActivities(activities, searchText)}
                keyExtractor={({ kind, refId }) => `${kind}:${refId}`}
                ListEmptyComponent={
                  <StateMessage
                    pose="think"
                    title={t('picker.emptyTitle')}
                    message={t('picker.emptyMessage')}
                  />
                }
                renderItem={({ item }) => (
                  <RowCard
                    art={item.art}
                    title={item.title}
                    subtitle={item.category}
                    onPress={() => openForm({ activity: item })}
                  />
                )}
              />
            </>
          )
        }
      </QueryContent>
    </Screen>
  );
}
