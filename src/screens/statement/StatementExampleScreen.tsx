import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { statementApi } from '../../api/generated/statementApi';
import { RowCard } from '../../components/common/RowCard';
import { QueryContent } from '../../components/feedback/QueryContent';
import { StateMessage } from '../../components/feedback/StateMessage';
import { Screen } from '../../components/layout/Screen';
import { Section } from '../../components/layout/Section';
import { AnnotatedAnswer } from '../../components/statement/AnnotatedAnswer';
import { useCachedQuery } from '../../hooks/useCachedQuery';
import type { ScreenProps } from '../../navigation/types';

export function StatementExampleScreen({
  navigation,
  route,
}: ScreenProps<'StatementExample'>): ReactElement {
  const { t } = useTranslation('statement');
  const query = useCachedQuery(
    statementApi.endpoints.getStatementStudio,
    undefined,
  );
  const example = query.data?.examples.find(
    item => item.id === route.params.exampleId,
  );

  return (
    <Screen title={example?.subject} backdrop="university">
      <QueryContent query={query}>
        {({ questions }) =>
          example ? (
            <>
              <RowCard
                art={example.art}
                title={t('examples.label')}
                subtitle={example.background}
              />
              {questions.map(question => (
                <Section key={question.id} title={question.title}>
                  <AnnotatedAnswer passages={example.answers[question.id]} />
                </Section>
              ))}
            </>
          ) : (
            <StateMessage
              title={t('examples.missing')}
              action={{
                label: t('actions.back', { ns: 'common' }),
                onPress: navigation.goBack,
              }}
            />
          )
        }
      </QueryContent>
    </Screen>
  );
}
