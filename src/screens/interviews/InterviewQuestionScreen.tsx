import { useDraftStorage } from '../../hooks/useDraftStorage';
import { type ComponentType, type ReactElement, useState } from 'react';
import { Keyboard } from 'react-native';
import type { InterviewFormatId } from '../../api/generated/interviewsApi';
import { QueryContent } from '../../components/feedback/QueryContent';
import type { RoomProps } from '../../components/interviews/roomProps';
import { CompetencyRoom } from '../../components/interviews/rooms/CompetencyRoom';
import { GroupRoom } from '../../components/interviews/rooms/GroupRoom';
import { StrengthsRoom } from '../../components/interviews/rooms/StrengthsRoom';
import { TechnicalRoom } from '../../components/interviews/rooms/TechnicalRoom';
import { VideoRoom } from '../../components/interviews/rooms/VideoRoom';
import { SelfRatingSheet } from '../../components/interviews/SelfRatingSheet';
import { UnavailableMessage } from '../../components/interviews/UnavailableMessage';
import { Screen } from '../../components/layout/Screen';
import { useInterviewFormats } from '../../hooks/interviews/useInterviewQueries';
import { useCelebrationPause } from '../../hooks/useCelebrationPause';
import { useWrite } from '../../hooks/useWrite';
import type { ScreenProps } from '../../navigation/types';
import { useServices } from '../../services/ServicesContext';
import {
  getAnswerDraftKey,
  submitAnswerWrite,
} from '../../store/writes/interviewsWrites';
import { roomPalettes } from '../../theme/interviewPalette';
import {
  appendPhrase,
  removeEmptyLines,
} from '../../utils/interviews/answerText';
import { getFollowingPrompt } from '../../utils/interviews/promptProgress';

const ROOMS: Record<InterviewFormatId, ComponentType<RoomProps>> = {
  competency: CompetencyRoom,
  strengths: StrengthsRoom,
  video: VideoRoom,
  group: GroupRoom,
  technical: TechnicalRoom,
};

export function InterviewQuestionScreen({
  navigation,
  route,
}: ScreenProps<'InterviewQuestion'>): ReactElement {
  const { formatId, promptId } = route.params;
  const { ids } = useServices();
  const formatsQuery = useInterviewFormats();
  const submitAnswer = useWrite(submitAnswerWrite);
  const draft = useDraftStorage(getAnswerDraftKey(formatId, promptId), '');
  const [isRating, setIsRating] = useState(false);
  useCelebrationPause();

  const format = formatsQuery.data?.items.find(({ id }) => id === formatId);
  const prompt = format?.prompts.find(({ id }) => id === promptId);
  if (!formatsQuery.data || !format || !prompt) {
    return (
      <Screen leading="close" backdrop={roomPalettes[formatId].backdrop}>
        <QueryContent query={formatsQuery}>
          {() => <UnavailableMessage />}
        </QueryContent>
      </Screen>
    );
  }
  const { maxAnswerLength } = formatsQuery.data;

  function addPhrase(phrase: string) {
    const text = appendPhrase(draft.readDraft(), phrase);
    if (text.length <= maxAnswerLength) {
      draft.saveDraft(text);
    }
  }

  function startRating() {
    Keyboard.dismiss();
    setIsRating(true);
  }

  function submitRatedAnswer(selfRating: number) {
    const id = ids.createUuid();
    submitAnswer({
      body: {
        id,
        formatId,
        promptId,
        selfRating,
        text: removeEmptyLines(draft.readDraft()),
      },
    });
    draft.clearDraft();
    navigation.replace('InterviewFeedback', { attemptId: id });
  }

  const Room = ROOMS[formatId];
  return (
    <>
      <Room
        key={promptId}
        format={format}
        prompt={prompt}
        draft={draft}
        maxLength={maxAnswerLength}
        isRating={isRating}
        onAddPhrase={addPhrase}
        onFinish={startRating}
        onSwapPrompt={() =>
          navigation.setParams({
            promptId: getFollowingPrompt(format.prompts, promptId).id,
          })
        }
      />
      <SelfRatingSheet
        isOpen={isRating}
        onClose={() => setIsRating(false)}
        onSubmit={submitRatedAnswer}
      />
    </>
  );
}
