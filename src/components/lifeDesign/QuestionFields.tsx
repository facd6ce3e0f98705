import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type {
  LifeDesignAnswer,
  LifeDesignQuestion,
} from '../../api/generated/lifeDesignApi';
import { useFeedback } from '../../hooks/useFeedback';
import { useWindowDimensions } from 'react-native';
import { Glim } from '../common/Glim';
import { SpeechBubble } from '../common/SpeechBubble';
import { ThemedText } from '../common/ThemedText';
import { TextField } from '../forms/TextField';
import { Grid } from '../layout/Grid';
import { OptionTile } from './OptionTile';

const MAX_TWO_COLUMN_OPTION_COUNT = 6;
/** In points at the default font size. */
const MIN_THREE_COLUMN_WIDTH = 380;
const PORTRAIT_SIZE = 72;

interface QuestionFieldsProps {
  question: LifeDesignQuestion;
  answer: LifeDesignAnswer;
  maxTextLength: number;
  onChange: (answer: LifeDesignAnswer) => void;
}

export function QuestionFields({
  question,
  answer,
  maxTextLength,
  onChange,
}: QuestionFieldsProps): ReactElement {
  const { t } = useTranslation('lifeDesign');
  const playFeedback = useFeedback();
  const { width, fontScale } = useWindowDimensions();
  const { options, maxChoiceCount, textPlaceholder } = question;
  const { optionIds = [], text = '' } = answer;
  const isSingleChoice = maxChoiceCount === 1;
  const isFull = optionIds.length >= maxChoiceCount;
  const hasThreeColumns =
    options.length > MAX_TWO_COLUMN_OPTION_COUNT &&
    width / fontScale >= MIN_THREE_COLUMN_WIDTH;

  function toggleOption(optionId: string): void {
    playFeedback('tap');
    if (optionIds.includes(optionId)) {
      onChange({ text, optionIds: optionIds.filter(id => id !== optionId) });
    } else if (isSingleChoice) {
      onChange({ text, optionIds: [optionId] });
    } else if (!isFull) {
      onChange({ text, optionIds: [...optionIds, optionId] });
    }
  }

  return (
    <>
      <SpeechBubble
        portrait={<Glim pose="think" size={PORTRAIT_SIZE} />}
        speakerName={question.chapter}
        text={question.prompt}
      />
      {options.length > 0 && (
        <>
          <ThemedText variant="captionStrong" aria-live="polite">
            {isSingleChoice
              ? t('questions.pickOne')
              : t(isFull ? 'questions.limitReached' : 'questions.pickSeveral', {
                  count: maxChoiceCount,
                })}
          </ThemedText>
          <Grid columnCount={hasThreeColumns ? 3 : 2}>
            {options.map(option => (
              <OptionTile
                key={option.id}
                option={option}
                role={isSingleChoice ? 'radio' : 'checkbox'}
                isSelected={optionIds.includes(option.id)}
                onPress={() => toggleOption(option.id)}
              />
            ))}
          </Grid>
        </>
      )}
      {textPlaceholder !== null && (
        <TextField
          multiline={options.length === 0}
          label={t('questions.ownWords')}
          placeholder={textPlaceholder}
          maxLength={maxTextLength}
          value={text}
          onChangeText={nextText => onChange({ optionIds, text: nextText })}
        />
      )}
    </>
  );
}
