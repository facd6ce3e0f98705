import type { ReactElement } from 'react';
import { lifeDesignApi } from '../../api/generated/lifeDesignApi';
import { QueryContent } from '../../components/feedback/QueryContent';
import { Screen } from '../../components/layout/Screen';
import { QuestionPager } from '../../components/lifeDesign/QuestionPager';
import { useCachedQuery } from '../../hooks/useCachedQuery';
import { useCelebrationPause } from '../../hooks/useCelebrationPause';
import { useWrite } from '../../hooks/useWrite';
import type { ScreenProps } from '../../navigation/types';
import { useServices } from '../../services/ServicesContext';
import { createLetterWrite } from '../../store/writes/lifeDesignWrites';

export function LifeDesignQuestionsScreen({
  navigation,
}: ScreenProps<'LifeDesignQuestions'>): ReactElement {
  const query = useCachedQuery(
    lifeDesignApi.endpoints.getLifeDesignQuestions,
    undefined,
  );
  const createLetter = useWrite(createLetterWrite);
  const { ids } = useServices();
  useCelebrationPause();

  if (!query.data) {
    return (
      <Screen backdrop="sky" leading="close">
        <QueryContent query={query}>{() => null}</QueryContent>
      </Screen>
    );
  }
  return (
    <QuestionPager
      {...query.data}
      onComplete={answers => {
        const letterId = ids.createUuid();
        createLetter({ letterId, body: { answers } });
        navigation.replace('Letter', { letterId, isNew: true });
      }}
    />
  );
}
