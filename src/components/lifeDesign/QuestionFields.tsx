import type { ReactElement } from 'react';
import { type Control, Controller, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { LifeDesignQuestion } from '../../api/generated/lifeDesignApi';
import { useFeedback } from '../../hooks/useFeedback';
import type { LetterDraft } from '../../store/writes/lifeDesignWrites';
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
  control: Control<LetterDraft>;
  question: LifeDesignQuestion;
  maxTextLength: number;
}

export function QuestionFields({
  control,
  question,
  maxTextLength,
}: QuestionFieldsProps): ReactElement {
  const { t } = useTranslation('lifeDesign');
  const playFeedback = useFeedback();
  const { width, fontScale } = useWindowDimensions();
  const { options, maxChoiceCount, textPlaceholder } = question;
  const { value: optionIds = [], onChange } = useController({
    control,
    name: `answers.${question.id}.optionIds`,
  }).field;
  const isSingleChoice = maxChoiceCount === 1;
  const isFull = optionIds.length >= maxChoiceCount;
  const hasThreeColumns =
    options.length > MAX_TWO_COLUMN_OPTION_COUNT &&
    width / fontScale >= MIN_THREE_COLUMN_WIDTH;

  function toggleOption(optionId: string): void {
    playFeedback('tap');
    if (optionIds.includes(optionId)) {
      onChange(optionIds.filter(id => id !== optionId));
    } else if (isSingleChoice) {
      onChange([optionId]);
    } else if (!isFull) {
      onChange([...optionIds, optionId]);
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
                <ThemedText
                  variant="captionStrong"
                  align="center"
                  maxFontSizeMultiplier={hasThreeColumns ? 1.2 : 1.6}
                >
                  {option.label}
                </ThemedText>
              </OptionTile>
            ))}
          </Grid>
        </>
      )}
      {textPlaceholder !== null && (
        <Controller
          control={control}
          name={`answers.${question.id}.text`}
          render={({ field }) => (
            <TextField
              multiline={options.length === 0}
              label={t('questions.ownWords')}
              hint={t('questions.ownWordsPrivacy')}
              placeholder={textPlaceholder}
              maxLength={maxTextLength}
              value={field.value ?? ''}
              onChangeText={field.onChange}
            />
          )}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  prompt: { flex: 1 },
});
