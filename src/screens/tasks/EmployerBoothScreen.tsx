import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { type ScrollView, View } from 'react-native';
import { employersApi } from '../../api/generated/employersApi';
import { RowCard } from '../../components/common/RowCard';
import { QueryContent } from '../../components/feedback/QueryContent';
import { Skeleton } from '../../components/feedback/Skeleton';
import { Screen } from '../../components/layout/Screen';
import { Section } from '../../components/layout/Section';
import { AskQuestionButton } from '../../components/tasks/fair/AskQuestionButton';
import { BoothDetails } from '../../components/tasks/fair/BoothDetails';
import { QuestionCard } from '../../components/tasks/fair/QuestionCard';
import { MissingContent } from '../../components/tasks/MissingContent';
import { ProgrammeCard } from '../../components/tasks/ProgrammeCard';
import { useProgramme } from '../../hooks/tasks/useProgramme';
import { useCachedQuery } from '../../hooks/useCachedQuery';
import { useWrite } from '../../hooks/useWrite';
import type { ScreenProps } from '../../navigation/types';
import { visitBoothWrite } from '../../store/writes/tasksWrites';

/** A booth counts as visited once it has been open for this long. */
const VISIT_DURATION_MS = 3000;

export function EmployerBoothScreen({
  route,
}: ScreenProps<'EmployerBooth'>): ReactElement {
  const { t } = useTranslation('tasks');
  const { employerId } = route.params;
  const boothsQuery = useCachedQuery(
    employersApi.endpoints.listBooths,
    undefined,
  );
  const questionsQuery = useCachedQuery(
    employersApi.endpoints.listBoothQuestions,
    { employerId },
  );
  const { programme, state } = useProgramme(employerId);
  const visitBooth = useWrite(visitBoothWrite);
  const scrollRef = useRef<ScrollView>(null);
  const questionsOffset = useRef(0);
  const booth = boothsQuery.data?.items.find(item => item.id === employerId);
  const isFirstVisit = useIsFocused() && booth?.isVisited === false;

  useEffect(() => {
    if (!isFirstVisit) {
      return;
    }
    const timer = setTimeout(
      () => visitBooth({ employerId }),
      VISIT_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [employerId, isFirstVisit, visitBooth]);

  if (!booth) {
    return (
      <Screen backdrop="careers">
        <QueryContent
          query={boothsQuery}
          skeleton={<Skeleton blockHeights={[240, 200]} />}
        >
          {() => <MissingContent />}
        </QueryContent>
      </Screen>
    );
  }

  return (
    <Screen
      title={booth.sectorName}
      scrollRef={scrollRef}
      backdrop="careers"
      footer={
        questionsQuery.data && (
          <AskQuestionButton
            employerId={employerId}
            questions={questionsQuery.data}
            onAsked={() =>
              scrollRef.current?.scrollTo({ y: questionsOffset.current })
            }
          />
        )
      }
    >
      <BoothDetails booth={booth} />
      {programme && (
        <Section title={t('booth.programme')}>
          <ProgrammeCard programme={programme} state={state} />
        </Section>
      )}
      <View
        onLayout={event => {
          questionsOffset.current = event.nativeEvent.layout.y;
        }}
      >
        <Section title={t('questions.title')}>
          <QueryContent
            query={questionsQuery}
            skeleton={<Skeleton blockHeights={[80]} />}
          >
            {({ items }) =>
              items.length === 0 ? (
                <RowCard
                  art="speech_balloon"
                  title={t('questions.emptyTitle')}
                  subtitle={t('questions.emptyMessage')}
                />
              ) : (
                items.map(question => (
                  <QuestionCard key={question.id} question={question} />
                ))
              )
            }
          </QueryContent>
        </Section>
      </View>
    </Screen>
  );
}
