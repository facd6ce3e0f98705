import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { matchingApi } from '../../api/generated/matchingApi';
import { Button } from '../../components/common/Button';
import { QueryContent } from '../../components/feedback/QueryContent';
import { Skeleton } from '../../components/feedback/Skeleton';
import { StateMessage } from '../../components/feedback/StateMessage';
import { Screen } from '../../components/layout/Screen';
import { MatchResults } from '../../components/matching/MatchResults';
import { QuizIntroduction } from '../../components/matching/QuizIntroduction';
import { useQuizDraft } from '../../hooks/matching/useQuizDraft';
import { useCachedQuery } from '../../hooks/useCachedQuery';
import { useQueuedWrites } from '../../hooks/useWrite';
import type { ScreenProps } from '../../navigation/types';
import { saveInterestAnswersWrite } from '../../store/writes/matchingWrites';

export function CareerMatchingScreen({
  navigation,
}: ScreenProps<'CareerMatching'>): ReactElement {
  const { t } = useTranslation('matching');
  const query = useCachedQuery(
    matchingApi.endpoints.getCareerMatches,
    undefined,
  );
  // Stores the cards, so that the quiz can be started offline.
  useCachedQuery(matchingApi.endpoints.getInterestQuiz, undefined);
  const [answers] = useQuizDraft();
  const isScoring = useQueuedWrites(saveInterestAnswersWrite).length > 0;

  if (isScoring) {
    return (
      <Screen title={t('title')} backdrop="careers">
        {query.isOffline ? (
          <StateMessage
            art="compass"
            title={t('pending.offlineTitle')}
            message={t('pending.offlineMessage')}
          />
        ) : (
          <StateMessage
            pose="think"
            title={t('pending.title')}
            message={t('pending.message')}
          />
        )}
      </Screen>
    );
  }

  const hasDraft = Object.keys(answers).length > 0;
  const footer = (hasDraft || query.data?.result === null) && (
    <Button
      label={t(hasDraft ? 'intro.resume' : 'intro.start')}
      onPress={() => navigation.navigate('InterestQuiz')}
    />
  );
  return (
    <Screen title={t('title')} backdrop="careers" footer={footer}>
      <QueryContent
        query={query}
        skeleton={<Skeleton blockHeights={[380, 120, 120]} />}
      >
        {({ result }) =>
          result ? <MatchResults result={result} /> : <QuizIntroduction />
        }
      </QueryContent>
    </Screen>
  );
}
