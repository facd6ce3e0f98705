import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type {
  LifeDesignAnswer,
  LifeDesignQuestion,
} from '../../api/generated/lifeDesignApi';
import { useFeedback } from '../../hooks/useFeedback';
import { colors, sizes, spacing } from '../../theme/tokens';
import { Art } from '../common/Art';
import { Glim } from '../common/Glim';
import { OptionTile } from '../common/OptionTile';
import { ThemedText } from '../common/ThemedText';
import { LiveText } from '../feedback/LiveText';
import { TextField } from '../forms/TextField';
import { Grid } from '../layout/Grid';
import { Row } from '../layout/Row';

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
      <Row gap={spacing.md}>
        <Glim pose="point" size={PORTRAIT_SIZE} />
        <View style={styles.prompt}>
          <ThemedText variant="captionStrong" color={colors.green}>
            {question.chapter}
          </ThemedText>
          <ThemedText role="heading" variant="heading">
            {question.prompt}
          </ThemedText>
        </View>
      </Row>
      {options.length > 0 && (
        <>
          <LiveText variant="captionStrong">
            {isSingleChoice
              ? t('questions.pickOne')
              : t(isFull ? 'questions.limitReached' : 'questions.pickSeveral', {
                  count: maxChoiceCount,
                })}
          </LiveText>
          <Grid columnCount={hasThreeColumns ? 3 : 2}>
            {options.map(option => (
              <OptionTile
                key={option.id}
                label={option.label}
                role={isSingleChoice ? 'radio' : 'checkbox'}
                isSelected={optionIds.includes(option.id)}
                onPress={() => toggleOption(option.id)}
              >
                <Art name={option.art} size={sizes.control} />
                <ThemedText variant="captionStrong" align="center">
                  {option.label}
                </ThemedText>
              </OptionTile>
            ))}
          </Grid>
        </>
      )}
      {textPlaceholder !== null && (
        <TextField
          multiline={options.length === 0}
          label={t('questions.ownWords')}
          hint={t('questions.ownWordsPrivacy')}
          placeholder={textPlaceholder}
          maxLength={maxTextLength}
          value={text}
          onChangeText={nextText => onChange({ optionIds, text: nextText })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  prompt: { flex: 1 },
});
