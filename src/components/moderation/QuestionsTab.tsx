import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  moderationApi,
  type QueueQuestion,
} from '../../api/generated/moderationApi';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { formatDateTime } from '../../utils/format';
import { StateMessage } from '../feedback/StateMessage';
import { QuestionSheet } from './QuestionSheet';
import { QueueCard } from './QueueCard';
import { QueueList } from './QueueList';
import { ReasonTags } from './ReasonTags';

export function QuestionsTab(): ReactElement {
  const { t } = useTranslation('moderation');
  const query = useLiveQuery(
    moderationApi.endpoints.listModerationQuestions,
    undefined,
  );
  const [selectedQuestion, setSelectedQuestion] = useState<QueueQuestion>();

  return (
    <>
      <QueueList
        query={query}
        emptyState={
          <StateMessage
            art="circus_tent"
            title={t('empty.questions.title')}
            message={t('empty.questions.message')}
          />
        }
        renderItem={question => (
          <QueueCard
            author={question.author}
            caption={`${question.employerName} · ${formatDateTime(question.createdAt)}`}
            text={question.text}
            onPress={() => setSelectedQuestion(question)}
          >
            {question.reasons.length > 0 && (
              <ReasonTags reasons={question.reasons} />
            )}
          </QueueCard>
        )}
      />
      {selectedQuestion && (
        <QuestionSheet
          question={selectedQuestion}
          onClose={() => setSelectedQuestion(undefined)}
        />
      )}
    </>
  );
}
