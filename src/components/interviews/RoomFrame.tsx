import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { roomPalettes } from '../../theme/interviewPalette';
import { countWords } from '../../utils/interviews/answerText';
import { Button } from '../common/Button';
import { Screen } from '../layout/Screen';
import type { RoomProps } from './roomProps';
import { TimerBar } from './TimerBar';

interface RoomFrameProps extends Pick<
  RoomProps,
  'format' | 'text' | 'isRating' | 'onFinish'
> {
  isTimed?: boolean;
  children: ReactNode;
}

/** The screen in which an answer is typed. */
export function RoomFrame({
  format,
  text,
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
        <Button
          label={t('question.finish')}
          isDisabled={countWords(text) === 0}
          onPress={onFinish}
        />
      }
    >
      {children}
    </Screen>
  );
}
