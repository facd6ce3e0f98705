import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { activitiesApi, type Lesson } from '../../api/generated/activitiesApi';
import { Button } from '../../components/common/Button';
import { GlimPrompt } from '../../components/common/GlimPrompt';
import { Notice } from '../../components/feedback/Notice';
import { QueryContent } from '../../components/feedback/QueryContent';
import { Screen } from '../../components/layout/Screen';
import type { PathStopProps } from '../../components/tasks/PathStop';
import { WindingPath } from '../../components/tasks/WindingPath';
import {
  useActivityPrefetch,
  useActivityStates,
} from '../../hooks/tasks/useActivityStates';
import { useCachedQuery } from '../../hooks/useCachedQuery';
import type { ScreenProps } from '../../navigation/types';

export function StartupLessonsScreen({
  navigation,
}: ScreenProps<'StartupLessons'>): ReactElement {
  const { t } = useTranslation('tasks');
  const query = useActivityStates(
    useCachedQuery(activitiesApi.endpoints.listLessons, undefined),
  );
  const lessons = query.data?.content.items ?? [];
  const states = query.data?.states ?? {};
  const nextLesson = lessons.find(
    ({ activity }) => !states[activity.id]?.completedAt,
  );
  useActivityPrefetch(nextLesson?.activity.id);

  function openLesson({ activity }: Lesson): void {
    navigation.navigate('TaskPlayer', { activityId: activity.id });
  }

  function buildStop(lesson: Lesson, index: number): PathStopProps {
    const { id, title, art } = lesson.activity;
    const otherStatus = states[id]?.completedAt ? 'completed' : 'available';
    const status = lesson === nextLesson ? 'recommended' : otherStatus;
    const caption = t(`lessons.captions.${status}`, { number: index + 1 });
    return {
      caption,
      title,
      art,
      status,
      accessibilityLabel: `${caption}: ${title}`,
      onPress: () => openLesson(lesson),
    };
  }

  function renderMainButton(lesson: Lesson | undefined): ReactElement {
    if (!lesson) {
      return (
        <Button
          label={t('lessons.openBusiness')}
          onPress={() => navigation.navigate('Business')}
        />
      );
    }
    const labelKey = states[lesson.activity.id]?.answers.length
      ? 'lessons.resume'
      : 'lessons.start';
    return (
      <Button
        label={t(labelKey, { number: lessons.indexOf(lesson) + 1 })}
        onPress={() => openLesson(lesson)}
      />
    );
  }

  return (
    <Screen
      title={t('lessons.title')}
      backdrop="sky"
      footer={query.data && renderMainButton(nextLesson)}
    >
      <QueryContent query={query}>
        {() => (
          <>
            {nextLesson ? (
              <GlimPrompt pose="point" text={nextLesson.brief} />
            ) : (
              <Notice
                tone="success"
                title={t('lessons.finished')}
                message={t('lessons.finishedMessage')}
              />
            )}
            <WindingPath stops={lessons.map(buildStop)} />
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
