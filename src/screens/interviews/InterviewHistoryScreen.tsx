import { VirtualList } from '../../components/layout/VirtualList';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type {
  InterviewAnswer,
  InterviewAttemptDetail,
  InterviewFormatId,
} from '../../api/generated/interviewsApi';
import { ScoreRing } from '../../components/charts/ScoreRing';
import { Chip } from '../../components/common/Chip';
import { RowCard } from '../../components/common/RowCard';
import { QueryContent } from '../../components/feedback/QueryContent';
import { StateMessage } from '../../components/feedback/StateMessage';
import { ScoreTrend } from '../../components/interviews/ScoreTrend';
import { Screen } from '../../components/layout/Screen';
import { ScrollRow } from '../../components/layout/ScrollRow';
import {
  useInterviewFormats,
  useInterviewHistory,
} from '../../hooks/interviews/useInterviewQueries';
import { useQueuedWrites } from '../../hooks/useWrite';
import type { ScreenProps } from '../../navigation/types';
import { submitAnswerWrite } from '../../store/writes/interviewsWrites';
import { roomPalettes } from '../../theme/interviewPalette';
import { formatShortDate } from '../../utils/format';

export function InterviewHistoryScreen({
  navigation,
}: ScreenProps<'InterviewHistory'>): ReactElement {
  const { t } = useTranslation('interviews');
  const formats = useInterviewFormats().data?.items ?? [];
  const historyQuery = useInterviewHistory();
  const queuedWrites = useQueuedWrites(submitAnswerWrite);
  const [formatId, setFormatId] = useState<InterviewFormatId>();

  const isInFilter = (answer: InterviewAnswer) =>
    formatId === undefined || answer.formatId === formatId;
  const queuedAnswers = queuedWrites.map(({ body }) => body).filter(isInFilter);
  const attempts = historyQuery.data?.items.filter(isInFilter) ?? [];
  const answers = [
    ...queuedAnswers.filter(
      answer => !attempts.some(({ id }) => id === answer.id),
    ),
    ...attempts,
  ];
  const startPractice = () =>
    formatId
      ? navigation.navigate('InterviewLobby', { formatId })
      : navigation.popTo('InterviewRooms');

  /** An answer without feedback is still in the write queue. */
  function renderRow(
    answer: InterviewAnswer | InterviewAttemptDetail,
  ): ReactElement {
    const format = formats.find(({ id }) => id === answer.formatId);
    const attempt = 'feedback' in answer ? answer : undefined;
    return (
      <RowCard
        art={format?.art}
        accentColor={roomPalettes[answer.formatId].accent}
        title={
          format?.prompts.find(({ id }) => id === answer.promptId)?.text ??
          t('history.retiredPrompt')
        }
        subtitle={
          attempt
            ? t('history.row', {
                date: formatShortDate(attempt.answeredAt),
                verdict: t(`feedback.verdicts.${attempt.feedback.verdict}`),
              })
            : t('awaiting.row')
        }
        trailing={
          attempt && attempt.feedback.verdict !== 'unrated' ? (
            <ScoreRing score={attempt.feedback.score} />
          ) : undefined
        }
        onPress={() =>
          navigation.navigate('InterviewFeedback', { attemptId: answer.id })
        }
      />
    );
  }

  return (
    <Screen title={t('history.title')} backdrop="careers" isScrollable={false}>
      <QueryContent query={historyQuery}>
        {() => (
          <>
            <ScrollRow>
              <Chip
                role="radio"
                label={t('history.allFormats')}
                isSelected={formatId === undefined}
                onPress={() => setFormatId(undefined)}
              />
              {formats.map(format => (
                <Chip
                  key={format.id}
                  role="radio"
                  label={format.name}
                  isSelected={format.id === formatId}
                  onPress={() => setFormatId(format.id)}
                />
              ))}
            </ScrollRow>
            {answers.length === 0 ? (
              <StateMessage
                art="microphone"
                title={t('history.emptyTitle')}
                message={t('history.emptyMessage')}
                action={{
                  label: t('history.emptyAction'),
                  onPress: startPractice,
                }}
              />
            ) : (
              <VirtualList
                key={formatId}
                data={answers}
                keyExtractor={({ id }) => id}
                ListHeaderComponent={<ScoreTrend attempts={attempts} />}
                renderItem={({ item }) => renderRow(item)}
              />
            )}
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
