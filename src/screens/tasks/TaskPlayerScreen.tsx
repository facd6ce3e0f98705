import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { activitiesApi } from '../../api/generated/activitiesApi';
import type { StepAnswer } from '../../api/generated/activityProgressApi';
import { QueryContent } from '../../components/feedback/QueryContent';
import { Skeleton } from '../../components/feedback/Skeleton';
import { StateMessage } from '../../components/feedback/StateMessage';
import { Screen } from '../../components/layout/Screen';
import { ActivityResult } from '../../components/tasks/player/ActivityResult';
import { StepView } from '../../components/tasks/player/StepView';
import { useActivityStates } from '../../hooks/tasks/useActivityStates';
import { useCachedQuery } from '../../hooks/useCachedQuery';
import { useCelebrationPause } from '../../hooks/useCelebrationPause';
import { useQueuedWrites, useWrite } from '../../hooks/useWrite';
import type { ScreenProps } from '../../navigation/types';
import {
  completeActivityWrite,
  saveAnswersWrite,
} from '../../store/writes/tasksWrites';
import { markAnswers } from '../../utils/tasks/stepAnswers';

export function TaskPlayerScreen({
  navigation,
  route,
}: ScreenProps<'TaskPlayer'>): ReactElement {
  const { t } = useTranslation('tasks');
  const { activityId } = route.params;
  const query = useActivityStates(
    useCachedQuery(activitiesApi.endpoints.getActivity, { activityId }),
  );
  const saveAnswers = useWrite(saveAnswersWrite);
  const completeActivity = useWrite(completeActivityWrite);
  const isCompletionQueued = useQueuedWrites(completeActivityWrite).some(
    write => write.activityId === activityId,
  );
  // Once the player has answered here, a refetch no longer moves them to another step.
  const [localAnswers, setLocalAnswers] = useState<StepAnswer[]>();
  // Badges wait until the player has read the result and left.
  useCelebrationPause();

  if (query.error?.code === 'taster_day_locked') {
    return (
      <Screen leading="close" backdrop="sky">
        <StateMessage
          art="crescent_moon"
          title={t('taster.lockedTitle')}
          message={query.error.message}
          action={{ label: t('missing.action'), onPress: navigation.goBack }}
        />
      </Screen>
    );
  }
  if (!query.data) {
    return (
      <Screen leading="close" backdrop="sky">
        <QueryContent
          query={query}
          skeleton={<Skeleton blockHeights={[140, 64, 64, 64]} />}
        >
          {() => null}
        </QueryContent>
      </Screen>
    );
  }

  const { content: activity, states } = query.data;
  const answers = localAnswers ?? states[activityId]?.answers ?? [];

  function addAnswer(answer: StepAnswer): void {
    const body = { answers: [...answers, answer] };
    setLocalAnswers(body.answers);
    if (body.answers.length === activity.stepCount) {
      completeActivity({ activityId, body });
    } else {
      saveAnswers({ activityId, body });
    }
  }

  if (answers.length >= activity.stepCount) {
    return (
      <ActivityResult
        activity={activity}
        results={markAnswers(activity.steps, answers)}
        isRewardDelayed={isCompletionQueued && query.isOffline}
      />
    );
  }
  return (
    <StepView
      key={answers.length}
      activity={activity}
      stepIndex={answers.length}
      onContinue={addAnswer}
    />
  );
}
