import Check from 'lucide-react-native/icons/check';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import {
  type StatementAnswers,
  statementApi,
  type StatementStudio,
} from '../../api/generated/statementApi';
import { IconButton } from '../../components/common/IconButton';
import { SegmentedTabs } from '../../components/common/SegmentedTabs';
import { DocumentConflictSheet } from '../../components/feedback/DocumentConflictSheet';
import { QueryContent } from '../../components/feedback/QueryContent';
import { Skeleton } from '../../components/feedback/Skeleton';
import { Screen } from '../../components/layout/Screen';
import { CharacterCounter } from '../../components/statement/CharacterCounter';
import { ExampleList } from '../../components/statement/ExampleList';
import { RubricChecklist } from '../../components/statement/RubricChecklist';
import { ShareStatementButton } from '../../components/statement/ShareStatementButton';
import { StatementEditor } from '../../components/statement/StatementEditor';
import { StatementPreview } from '../../components/statement/StatementPreview';
import { WeeklyChallenge } from '../../components/statement/WeeklyChallenge';
import { useCachedQuery } from '../../hooks/useCachedQuery';
import { useCelebrationPause } from '../../hooks/useCelebrationPause';
import { useDocument } from '../../hooks/useDocument';
import { useKeyboardHeight } from '../../hooks/useKeyboardHeight';
import { statementDocument } from '../../store/writes/statementWrites';
import {
  checkEdit,
  countTotalCharacters,
} from '../../utils/statement/characterCounter';

const TABS = ['write', 'checklist', 'challenge', 'examples'] as const;
const SKELETON_HEIGHTS = [72, 280];

export function StatementStudioScreen(): ReactElement {
  const { t } = useTranslation('statement');
  const [tab, setTab] = useState<(typeof TABS)[number]>('write');
  const [excessCount, setExcessCount] = useState(0);
  const studioQuery = useCachedQuery(
    statementApi.endpoints.getStatementStudio,
    undefined,
  );
  const {
    query: statementQuery,
    saveContent,
    status,
    conflict,
  } = useDocument(statementDocument);
  const keyboardHeight = useKeyboardHeight();
  const studio = studioQuery.data;
  const answers = statementQuery.data?.content;
  const totalCharacters = countTotalCharacters(Object.values(answers ?? {}));
  useCelebrationPause(tab === 'write');

  function editAnswer(
    questionId: keyof StatementAnswers,
    nextText: string,
  ): void {
    if (studio && answers) {
      const result = checkEdit(
        { previousText: answers[questionId], nextText },
        totalCharacters,
        studio.limits.maxCharacters,
      );
      setExcessCount(result.isAccepted ? 0 : result.excessCount);
      if (result.isAccepted) {
        saveContent({ ...answers, [questionId]: nextText });
      }
    }
  }

  function renderTab(
    loadedStudio: StatementStudio,
    loadedAnswers: StatementAnswers,
  ): ReactElement {
    switch (tab) {
      case 'write':
        return (
          <StatementEditor
            studio={loadedStudio}
            answers={loadedAnswers}
            keyboardHeight={keyboardHeight}
            onEdit={editAnswer}
          />
        );
      case 'checklist':
        return (
          <RubricChecklist studio={loadedStudio} answers={loadedAnswers} />
        );
      case 'challenge':
        return (
          <WeeklyChallenge studio={loadedStudio} answers={loadedAnswers} />
        );
      case 'examples':
        return <ExampleList examples={loadedStudio.examples} />;
    }
  }

  return (
    <Screen
      title={t('title')}
      backdrop="university"
      headerRight={
        keyboardHeight > 0 ? (
          <IconButton
            icon={Check}
            label={t('editor.stopTyping')}
            isActive
            onPress={Keyboard.dismiss}
          />
        ) : (
          studio &&
          answers && (
            <ShareStatementButton
              questions={studio.questions}
              answers={answers}
            />
          )
        )
      }
      footer={
        tab === 'write' &&
        studio &&
        answers && (
          <CharacterCounter
            count={totalCharacters}
            max={studio.limits.maxCharacters}
            excessCount={excessCount}
            status={status}
          />
        )
      }
    >
      {keyboardHeight === 0 && (
        <SegmentedTabs
          tabs={TABS.map(value => ({ value, label: t(`tabs.${value}`) }))}
          value={tab}
          onChange={setTab}
        />
      )}
      <QueryContent
        query={studioQuery}
        skeleton={<Skeleton blockHeights={SKELETON_HEIGHTS} />}
      >
        {loadedStudio => (
          <QueryContent
            query={statementQuery}
            skeleton={<Skeleton blockHeights={SKELETON_HEIGHTS} />}
          >
            {({ content }) => (
              <>
                {conflict && (
                  <DocumentConflictSheet
                    conflict={conflict}
                    renderVersion={version => (
                      <StatementPreview
                        questions={loadedStudio.questions}
                        answers={version}
                      />
                    )}
                  />
                )}
                {renderTab(loadedStudio, content)}
              </>
            )}
          </QueryContent>
        )}
      </QueryContent>
    </Screen>
  );
}
