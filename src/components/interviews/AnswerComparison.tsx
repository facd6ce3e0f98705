import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { colors } from '../../theme/tokens';
import { Card } from '../common/Card';
import { ThemedText } from '../common/ThemedText';
import { Section } from '../layout/Section';

interface AnswerComparisonProps {
  text: string;
  modelAnswer: string | undefined;
}

export function AnswerComparison({
  text,
  modelAnswer,
}: AnswerComparisonProps): ReactElement {
  const { t } = useTranslation('interviews');
  return (
    <>
      <Section title={t('feedback.yourAnswer')}>
        <Card>
          <ThemedText selectable>{text}</ThemedText>
        </Card>
      </Section>
      {modelAnswer !== undefined && (
        <Section
          title={t('feedback.modelAnswer')}
          note={t('feedback.modelAnswerNote')}
        >
          <Card isPaper>
            <ThemedText color={colors.textOnAccent}>{modelAnswer}</ThemedText>
          </Card>
        </Section>
      )}
    </>
  );
}
