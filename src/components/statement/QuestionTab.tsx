import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { StatementQuestion } from '../../api/generated/statementApi';
import { colors, radii, sizes, spacing } from '../../theme/tokens';
import { Art } from '../common/Art';
import { ProgressBar } from '../common/ProgressBar';
import { SpringPressable } from '../common/SpringPressable';
import { ThemedText } from '../common/ThemedText';
import { Row } from '../layout/Row';

interface QuestionTabProps {
  question: StatementQuestion;
  number: number;
  /** The answer's length as a fraction of the minimum. */
  fraction: number;
  isSelected: boolean;
  onPress: () => void;
}

export function QuestionTab({
  question,
  number,
  fraction,
  isSelected,
  onPress,
}: QuestionTabProps): ReactElement {
  const { t } = useTranslation('statement');
  const label = t('editor.question', { number, title: question.shortTitle });
  const isLongEnough = fraction >= 1;

  return (
    <SpringPressable
      role="tab"
      aria-label={label}
      aria-selected={isSelected}
      onPress={onPress}
      style={[styles.tab, isSelected && styles.selectedTab]}
    >
      <Row gap={spacing.xs} isWrapping style={styles.name}>
        {isLongEnough ? (
          <CircleCheck color={colors.success} size={sizes.icon} />
        ) : (
          <Art name={question.art} size={sizes.icon} />
        )}
        <ThemedText variant="captionStrong" maxFontSizeMultiplier={1.3}>
          {question.shortTitle}
        </ThemedText>
      </Row>
      <ProgressBar
        fraction={fraction}
        label={label}
        height={spacing.xs}
        color={isLongEnough ? colors.success : colors.violet}
      />
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  tab: {
    flex: 1,
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.xs + 2,
    borderRadius: radii.control,
    borderWidth: 2,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selectedTab: { borderColor: colors.primary },
  name: { justifyContent: 'center' },
});
