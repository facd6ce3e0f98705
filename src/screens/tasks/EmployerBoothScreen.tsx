import type { FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useCallback, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  type BoothQuestion,
  employersApi,
} from '../../api/generated/employersApi';
import { RowCard } from '../../components/common/RowCard';
import { QueryContent } from '../../components/feedback/QueryContent';
import { SectionFallback } from '../../components/feedback/SectionFallback';
import { Skeleton } from '../../components/feedback/Skeleton';
import { Screen } from '../../components/layout/Screen';
import { Section } from '../../components/layout/Section';
import { VirtualList } from '../../components/layout/VirtualList';
import { AskQuestionButton } from '../../components/tasks/fair/AskQuestionButton';
import { BoothDetails } from '../../components/tasks/fair/BoothDetails';
import { QuestionCard } from '../../components/tasks/fair/QuestionCard';
import { MissingContent } from '../../components/tasks/MissingContent';
import { ProgrammeCard } from '../../components/tasks/ProgrammeCard';
import { useProgramme } from '../../hooks/tasks/useProgramme';
import { useCachedQuery } from '../../hooks/useCachedQuery';
import { useReadingTimer } from '../../hooks/useReadingTimer';
import { useWrite } from '../../hooks/useWrite';
import type { ScreenProps } from '../../navigation/types';
import { visitBoothWrite } from '../../store/writes/tasksWrites';
import { spacing } from '../../theme/tokens';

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
  const listRef = useRef<FlashListRef<BoothQuestion>>(null);
  const booth = boothsQuery.data?.items.find(item => item.id === employerId);

  useReadingTimer(
    booth?.isVisited === false,
    useCallback(() => visitBooth({ employerId }), [employerId, visitBooth]),
  );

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
      isScrollable={false}
      backdrop="careers"
      footer={
        questionsQuery.data && (
          <AskQuestionButton
            employerId={employerId}
            questions={questionsQuery.data}
            onAsked={() =>
              listRef.current?.scrollToOffset({
                offset: listRef.current.getFirstItemOffset(),
                animated: true,
              })
            }
          />
        )
      }
    >
      <VirtualList
        ref={listRef}
        data={questionsQuery.data?.items}
        keyExtractor={question => question.id}
        renderItem={({ item }) => <QuestionCard question={item} />}
        ListHeaderComponent={
          <View style={styles.header}>
            <BoothDetails booth={booth} />
            {programme && (
              <Section title={t('booth.programme')}>
                <ProgrammeCard programme={programme} state={state} />
              </Section>
            )}
            <Section title={t('questions.title')}>
              {!questionsQuery.data && (
                <SectionFallback query={questionsQuery} />
              )}
              {questionsQuery.data?.items.length === 0 && (
                <RowCard
                  art="speech_balloon"
                  title={t('questions.emptyTitle')}
                  subtitle={t('questions.emptyMessage')}
                />
              )}
            </Section>
          </View>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, marginBottom: spacing.md },
});
