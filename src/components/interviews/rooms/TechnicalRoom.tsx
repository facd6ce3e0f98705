import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { furniturePalette } from '../../../theme/interviewPalette';
import { colors, radii, sizes, spacing } from '../../../theme/tokens';
import { joinSteps, splitSteps } from '../../../utils/interviews/answerText';
import { Art } from '../../common/Art';
import { Button } from '../../common/Button';
import { Tag } from '../../common/Tag';
import { ThemedText } from '../../common/ThemedText';
import { TextField } from '../../forms/TextField';
import { Row } from '../../layout/Row';
import { RoomFrame } from '../RoomFrame';
import type { RoomProps } from '../roomProps';

const PLACEHOLDER_IDS = ['first', 'then', 'finally'] as const;
const MAX_STEP_COUNT = 5;
const STEP_PREFIX_LENGTH = 4;

export function TechnicalRoom(props: RoomProps): ReactElement {
  const { t } = useTranslation('interviews');
  const { format, prompt, text, maxLength, onChangeText } = props;
  const sector = format.sectors.find(({ id }) => id === prompt.sectorId);
  const typedSteps = splitSteps(text);
  const steps = Array.from(
    { length: Math.max(typedSteps.length, PLACEHOLDER_IDS.length) },
    (_, index) => typedSteps[index] ?? '',
  );

  function changeStep(changedIndex: number, changedStep: string) {
    onChangeText(
      joinSteps(
        steps.map((step, index) =>
          index === changedIndex ? changedStep : step,
        ),
      ),
    );
  }

  return (
    <RoomFrame {...props}>
      <View style={styles.board}>
        {sector && (
          <Tag
            isSolid
            label={sector.name}
            art={sector.art}
            color={colors.orange}
            style={styles.sector}
          />
        )}
        <ThemedText variant="heading" color={colors.textOnAccent}>
          {prompt.text}
        </ThemedText>
        <ThemedText
          variant="caption"
          color={colors.textMutedOnPaper}
          style={styles.hint}
        >
          {prompt.hint}
        </ThemedText>
        <Art
          name={format.interviewer.art}
          size={72}
          style={styles.interviewer}
        />
      </View>
      {steps.map((step, index) => (
        <Row key={index}>
          <View aria-hidden style={styles.stepNumber}>
            <ThemedText
              variant="subheading"
              color={colors.textOnAccent}
              maxFontSizeMultiplier={1.2}
            >
              {index + 1}
            </ThemedText>
          </View>
          <View style={styles.stepField}>
            <TextField
              multiline
              isLabelHidden
              label={t('technical.step', { number: index + 1 })}
              placeholder={t(
                `technical.placeholders.${PLACEHOLDER_IDS[index] ?? 'then'}`,
              )}
              value={step}
              maxLength={maxLength / MAX_STEP_COUNT - STEP_PREFIX_LENGTH}
              onChangeText={changedStep => changeStep(index, changedStep)}
              style={styles.stepInput}
            />
          </View>
        </Row>
      ))}
      {steps.length < MAX_STEP_COUNT && (
        <Button
          variant="link"
          icon={Plus}
          label={t('technical.addStep')}
          onPress={() => onChangeText(joinSteps([...steps, '']))}
        />
      )}
    </RoomFrame>
  );
}

const styles = StyleSheet.create({
  board: {
    gap: spacing.sm,
    padding: spacing.lg,
    borderRadius: radii.small,
    borderWidth: 5,
    borderBottomWidth: spacing.md,
    borderColor: furniturePalette.boardFrame,
    backgroundColor: colors.white,
  },
  sector: { alignSelf: 'flex-start' },
  hint: { minHeight: sizes.art, paddingRight: 72 },
  interviewer: { position: 'absolute', right: spacing.sm, bottom: -spacing.xs },
  stepNumber: {
    width: spacing.xxl,
    height: spacing.xxl,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.orange,
  },
  stepField: { flex: 1 },
  stepInput: { minHeight: 72 },
});
