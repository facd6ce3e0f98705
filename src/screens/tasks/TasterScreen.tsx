import { type ReactElement, useEffect, useReducer } from 'react';
import { useTranslation } from 'react-i18next';
import { activitiesApi } from '../../api/generated/activitiesApi';
import { Button } from '../../components/common/Button';
import { Notice } from '../../components/feedback/Notice';
import { QueryContent } from '../../components/feedback/QueryContent';
import { Screen } from '../../components/layout/Screen';
import { MissingContent } from '../../components/tasks/MissingContent';
import type { PathStopProps } from '../../components/tasks/PathStop';
import { RelatedCareers } from '../../components/tasks/RelatedCareers';
import { WindingPath } from '../../components/tasks/WindingPath';
import {
  useActivityPrefetch,
  useActivityStates,
} from '../../hooks/tasks/useActivityStates';
import { useCachedQuery } from '../../hooks/useCachedQuery';
import type { ScreenProps } from '../../navigation/types';
import {
  findCurrentDay,
  getTasterDays,
  type TasterDay,
} from '../../utils/tasks/tasterDays';

const STOP_STATUSES = {
  completed: 'completed',
  open: 'recommended',
  waiting: 'locked',
  unsynced: 'locked',
  locked: 'locked',
} as const;

/** Renders again when the clock reaches `timestamp`. */
function useRenderAt(timestamp: number | undefined): void {
  const [, render] = useReducer((count: number) => count + 1, 0);
  useEffect(() => {
    if (timestamp === undefined) {
      return;
    }
    const timer = setTimeout(render, timestamp - Date.now());
    return () => clearTimeout(timer);
  }, [timestamp]);
}

export function TasterScreen({
  navigation,
  route,
}: ScreenProps<'Taster'>): ReactElement {
  const { t } = useTranslation('tasks');
  const query = useActivityStates(
    useCachedQuery(activitiesApi.endpoints.listTasters, undefined),
  );
  const taster = query.data?.content.items.find(
    item => item.id === route.params.tasterId,
  );
  const states = query.data?.states ?? {};
  const days = getTasterDays(taster?.days ?? [], states, Date.now());
  const currentDay = findCurrentDay(days);
  useActivityPrefetch(
    currentDay?.status === 'open' ? currentDay.activity.id : undefined,
  );
  useRenderAt(currentDay?.opensAt);

  if (!taster) {
    return (
      <Screen title={t('tasters.title')} backdrop="sky">
        <QueryContent query={query}>{() => <MissingContent />}</QueryContent>
      </Screen>
    );
  }

  function openDay({ activity }: TasterDay): void {
    navigation.navigate('TaskPlayer', { activityId: activity.id });
  }

  function buildStop(day: TasterDay): PathStopProps {
    const { activity, number, status } = day;
    return {
      caption: t(`taster.captions.${status}`, { number }),
      title: activity.title,
      art: activity.art,
      status: STOP_STATUSES[status],
      accessibilityLabel: `${t(`taster.status.${status}`, { number })}: ${activity.title}`,
      onPress: () => openDay(day),
    };
  }

  function renderDayButton(day: TasterDay): ReactElement {
    const { activity, number, status } = day;
    const openLabel = t(
      states[activity.id]?.answers.length ? 'taster.resume' : 'taster.start',
      { number },
    );
    return (
      <Button
        label={
          status === 'open'
            ? openLabel
            : t(`taster.status.${status}`, { number })
        }
        isDisabled={status !== 'open'}
        onPress={() => openDay(day)}
      />
    );
  }

  return (
    <Screen
      title={t('taster.title', { subject: taster.subject })}
      backdrop="sky"
      footer={currentDay && renderDayButton(currentDay)}
    >
      {!currentDay && (
        <Notice
          tone="success"
          title={t('taster.finished')}
          message={t('taster.finishedMessage')}
        />
      )}
      <WindingPath stops={days.map(buildStop)} />
      <RelatedCareers careers={taster.careers} />
      <Notice message={t('taster.disclaimer')} />
    </Screen>
  );
}
