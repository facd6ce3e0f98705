import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { choicesApi } from '../../api/generated/choicesApi';
import { statementApi } from '../../api/generated/statementApi';
import { ApplicationIntro } from '../../components/choices/ApplicationIntro';
import { ChoiceMap } from '../../components/choices/ChoiceMap';
import { ChoiceSheet } from '../../components/choices/ChoiceSheet';
import { DeadlinesCard } from '../../components/choices/DeadlinesCard';
import { Footnote } from '../../components/common/Footnote';
import { RowCard } from '../../components/common/RowCard';
import { Notice } from '../../components/feedback/Notice';
import { QueryContent } from '../../components/feedback/QueryContent';
import { Screen } from '../../components/layout/Screen';
import { Section } from '../../components/layout/Section';
import { useCachedQuery } from '../../hooks/useCachedQuery';
import type { ScreenProps } from '../../navigation/types';
import { countTotalCharacters } from '../../utils/statement/characterCounter';

const MIN_CHOICES_FOR_ADVICE = 3;

export function ApplicationHubScreen({
  navigation,
}: ScreenProps<'ApplicationHub'>): ReactElement {
  const { t } = useTranslation('courses');
  const query = useCachedQuery(choicesApi.endpoints.getApplication, undefined);
  const answers = useCachedQuery(statementApi.endpoints.getStatement, undefined)
    .data?.content;
  const [openSlot, setOpenSlot] = useState<number>();
  const choices = query.data?.choices ?? [];
  const openChoice = choices.find(choice => choice.slot === openSlot);
  const characterCount = countTotalCharacters(Object.values(answers ?? {}));
  const hasOnlyReaches =
    choices.length >= MIN_CHOICES_FOR_ADVICE &&
    choices.every(choice => choice.course.fit === 'reach');

  return (
    <Screen title={t('choices.title')} backdrop="sky">
      <QueryContent query={query}>
        {application => (
          <>
            <ApplicationIntro application={application} />
            <Section
              title={t('choices.section')}
              note={t('choices.used', {
                count: choices.length,
                max: application.maxChoices,
              })}
            >
              <ChoiceMap
                application={application}
                onPressSlot={({ slot, choice }) =>
                  choice
                    ? setOpenSlot(slot)
                    : navigation.navigate('CourseSearch')
                }
              />
              {hasOnlyReaches && <Notice message={t('choices.allReaches')} />}
            </Section>
            <RowCard
              art="writing_hand"
              title={t('choices.statement')}
              subtitle={
                characterCount > 0
                  ? t('choices.statementProgress', { count: characterCount })
                  : t('choices.statementEmpty')
              }
              onPress={() => navigation.navigate('StatementStudio')}
            />
            <DeadlinesCard application={application} />
            <Footnote>{t('choices.rules')}</Footnote>
          </>
        )}
      </QueryContent>
      {openChoice && (
        <ChoiceSheet
          choice={openChoice}
          choices={choices}
          onClose={() => setOpenSlot(undefined)}
        />
      )}
    </Screen>
  );
}
