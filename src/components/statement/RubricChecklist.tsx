import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type {
  StatementAnswers,
  StatementStudio,
} from '../../api/generated/statementApi';
import { useWrite } from '../../hooks/useWrite';
import {
  tickRubricItemWrite,
  untickRubricItemWrite,
} from '../../store/writes/statementWrites';
import { spacing } from '../../theme/tokens';
import { ProgressBar } from '../common/ProgressBar';
import { RowCard } from '../common/RowCard';
import { Section } from '../layout/Section';
import { RubricItemCard } from './RubricItemCard';

interface RubricChecklistProps {
  studio: StatementStudio;
  answers: StatementAnswers;
}

export function RubricChecklist({
  studio,
  answers,
}: RubricChecklistProps): ReactElement {
  const { t } = useTranslation('statement');
  const tickItem = useWrite(tickRubricItemWrite);
  const untickItem = useWrite(untickRubricItemWrite);
  const { rubric, tickedItemIds } = studio;
  const tickedCount = rubric.filter(item =>
    tickedItemIds.includes(item.id),
  ).length;
  const progressLabel = t('checklist.progress', {
    count: tickedCount,
    total: rubric.length,
  });
  const groups = [
    ...studio.questions,
    { id: null, title: t('checklist.whole') },
  ];

  return (
    <>
      <RowCard
        art="clipboard"
        title={progressLabel}
        subtitle={t('checklist.intro')}
      >
        <ProgressBar
          fraction={tickedCount / rubric.length}
          label={progressLabel}
          style={styles.progress}
        />
      </RowCard>
      {groups.map(group => (
        <Section key={group.title} title={group.title}>
          {rubric
            .filter(item => item.questionId === group.id)
            .map(item => {
              const isTicked = tickedItemIds.includes(item.id);
              return (
                <RubricItemCard
                  key={item.id}
                  item={item}
                  answers={answers}
                  minCharacters={studio.limits.minRubricCharacters}
                  isTicked={isTicked}
                  onPress={() =>
                    (isTicked ? untickItem : tickItem)({ itemId: item.id })
                  }
                />
              );
            })}
        </Section>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  progress: { marginTop: spacing.sm },
});
