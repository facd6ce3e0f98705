import { FinishAnswerButton } from './FinishAnswerButton';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { roomPalettes } from '../../theme/interviewPalette';
import { Screen } from '../layout/Screen';
import type { RoomProps } from './roomProps';
import { TimerBar } from './TimerBar';

interface RoomFrameProps extends Pick<
  RoomProps,
  'format' | 'draft' | 'isRating' | 'onFinish'
> {
  isTimed?: boolean;
  children: ReactNode;
}

/** The screen in which an answer is typed. */
export function RoomFrame({
  format,
  draft,
  isRating,
  onFinish,
  isTimed = true,
  children,
}: RoomFrameProps): ReactElement {
  const { t } = useTranslation('interviews');
  const { accent, backdrop } = roomPalettes[format.id];
  return (
    <Screen
      leading="close"
      title={isTimed ? undefined : format.name}
      backdrop={backdrop}
      headerCenter={
        isTimed ? (
          <TimerBar
            durationSeconds={format.answerSeconds}
            color={accent}
            isPaused={isRating}
          />
        ) : undefined
      }
      footer={
        <FinishAnswerButton
          label={t('question.finish')}
          draft={draft}
          onPress={onFinish}
        />
      }
    >
      {children}
    </Screen>
  );
}
