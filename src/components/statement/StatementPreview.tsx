import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type {
  StatementAnswers,
  StatementQuestion,
} from '../../api/generated/statementApi';
import { Footnote } from '../common/Footnote';
import { ThemedText } from '../common/ThemedText';

interface StatementPreviewProps {
  questions: readonly StatementQuestion[];
  answers: StatementAnswers;
}

export function StatementPreview({
  questions,
  answers,
}: StatementPreviewProps): ReactElement {
  const { t } = useTranslation('statement');

  return (
    <>
      {questions.map(question => (
        <View key={question.id}>
          <Footnote>{question.title}</Footnote>
          <ThemedText selectable>
            {answers[question.id] || t('editor.emptyAnswer')}
          </ThemedText>
        </View>
      ))}
    </>
  );
}
