import type { ReactElement } from 'react';
import { matchingApi } from '../../api/generated/matchingApi';
import { QueryContent } from '../../components/feedback/QueryContent';
import { Skeleton } from '../../components/feedback/Skeleton';
import { Screen } from '../../components/layout/Screen';
import { InterestDeck } from '../../components/matching/InterestDeck';
import { useCachedQuery } from '../../hooks/useCachedQuery';
import { useCelebrationPause } from '../../hooks/useCelebrationPause';
import { useWrite } from '../../hooks/useWrite';
import type { ScreenProps } from '../../navigation/types';
import { saveInterestAnswersWrite } from '../../store/writes/matchingWrites';

export function InterestQuizScreen({
  navigation,
}: ScreenProps<'InterestQuiz'>): ReactElement {
  const query = useCachedQuery(
    matchingApi.endpoints.getInterestQuiz,
    undefined,
  );
  const saveAnswers = useWrite(saveInterestAnswersWrite);
  useCelebrationPause();

  if (!query.data) {
    return (
      <Screen backdrop="sky" leading="close">
        <QueryContent
          query={query}
          skeleton={<Skeleton blockHeights={[400, 72]} />}
        >
          {() => null}
        </QueryContent>
      </Screen>
    );
  }
  return (
    <InterestDeck
      cards={query.data.cards}
      onComplete={answers => {
        saveAnswers({ body: { answers } });
        navigation.popTo('CareerMatching');
      }}
    />
  );
}
