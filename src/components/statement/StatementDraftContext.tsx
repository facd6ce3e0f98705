import {
  createContext,
  type ReactElement,
  type ReactNode,
  useContext,
  useState,
} from 'react';
import type {
  GetStatementApiResponse,
  StatementAnswers,
} from '../../api/generated/statementApi';
import { type EditableDocument, useDocument } from '../../hooks/useDocument';
import { statementDocument } from '../../store/writes/statementWrites';
import {
  checkEdit,
  countTotalCharacters,
} from '../../utils/statement/characterCounter';

interface StatementDraft extends EditableDocument<GetStatementApiResponse> {
  totalCharacters: number;
  /** How far the last edit would have passed the limit, if it was refused. */
  excessCount: number;
  editAnswer: (questionId: keyof StatementAnswers, nextText: string) => void;
}

interface StatementDraftProviderProps {
  maxCharacters: number | undefined;
  children: ReactNode;
}

const StatementDraftContext = createContext<StatementDraft | null>(null);

/** Holds the text, so that a keystroke renders only the components that read it. */
export function StatementDraftProvider({
  maxCharacters,
  children,
}: StatementDraftProviderProps): ReactElement {
  const statement = useDocument(statementDocument);
  const [excessCount, setExcessCount] = useState(0);
  const answers = statement.query.data?.content;
  const totalCharacters = countTotalCharacters(Object.values(answers ?? {}));

  function editAnswer(
    questionId: keyof StatementAnswers,
    nextText: string,
  ): void {
    if (maxCharacters !== undefined && answers) {
      const result = checkEdit(
        { previousText: answers[questionId], nextText },
        totalCharacters,
        maxCharacters,
      );
      setExcessCount(result.isAccepted ? 0 : result.excessCount);
      if (result.isAccepted) {
        statement.saveContent({ ...answers, [questionId]: nextText });
      }
    }
  }

  return (
    <StatementDraftContext
      value={{ ...statement, totalCharacters, excessCount, editAnswer }}
    >
      {children}
    </StatementDraftContext>
  );
}

export function useStatementDraft(): StatementDraft {
  const draft = useContext(StatementDraftContext);
  if (!draft) {
    throw new Error('useStatementDraft requires a StatementDraftProvider');
  }
  return draft;
}
