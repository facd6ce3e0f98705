import { type ReactElement, useState } from 'react';
import type {
  StatementAnswers,
  StatementStudio,
} from '../../api/generated/statementApi';
import { DocumentConflictSheet } from '../feedback/DocumentConflictSheet';
import { QueryContent } from '../feedback/QueryContent';
import { ExampleList } from './ExampleList';
import { RubricChecklist } from './RubricChecklist';
import { useStatementDraft } from './StatementDraftContext';
import { StatementEditor } from './StatementEditor';
import { StatementPreview } from './StatementPreview';
import { WeeklyChallenge } from './WeeklyChallenge';

export const STUDIO_TABS = [
  'write',
  'checklist',
  'challenge',
  'examples',
] as const;

export type StudioTab = (typeof STUDIO_TABS)[number];

interface StudioTabContentProps {
  tab: StudioTab;
  studio: StatementStudio;
  keyboardHeight: number;
  skeleton: ReactElement;
}

export function StudioTabContent({
  tab,
  studio,
  keyboardHeight,
  skeleton,
}: StudioTabContentProps): ReactElement {
  const { query, conflict, editAnswer } = useStatementDraft();
  const [questionIndex, setQuestionIndex] = useState(0);

  function renderTab(answers: StatementAnswers): ReactElement {
    switch (tab) {
      case 'write':
        return (
          <StatementEditor
            studio={studio}
            answers={answers}
            keyboardHeight={keyboardHeight}
            questionIndex={questionIndex}
            onSelectQuestion={setQuestionIndex}
            onEdit={editAnswer}
          />
        );
      case 'checklist':
        return <RubricChecklist studio={studio} answers={answers} />;
      case 'challenge':
        return <WeeklyChallenge studio={studio} answers={answers} />;
      case 'examples':
        return <ExampleList examples={studio.examples} />;
    }
  }

  return (
    <QueryContent query={query} skeleton={skeleton}>
      {({ content }) => (
        <>
          {conflict && (
            <DocumentConflictSheet
              conflict={conflict}
              renderVersion={version => (
                <StatementPreview
                  questions={studio.questions}
                  answers={version}
                />
              )}
            />
          )}
          {renderTab(content)}
        </>
      )}
    </QueryContent>
  );
}
