import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ScoredGrade } from '../../api/generated/gradesApi';
import { colors, radii, spacing } from '../../theme/tokens';
import { RowCard } from '../common/RowCard';
import { ThemedText } from '../common/ThemedText';

/** A longer grade, such as "Distinction*", goes in the subtitle. */
const MAX_TILE_GRADE_LENGTH = 6;

interface GradeRowProps {
  entry: ScoredGrade;
  qualificationName: string | undefined;
  color: string;
  onPress: () => void;
}

export function GradeRow({
  entry,
  qualificationName,
  color,
  onPress,
}: GradeRowProps): ReactElement {
  const { t } = useTranslation('grades');
  const { subject, grade, points, isReplaced } = entry;
  const hasGradeTile = grade !== null && grade.length <= MAX_TILE_GRADE_LENGTH;
  const details = [
    qualificationName ?? t('noQualification'),
    !hasGradeTile && grade,
    isReplaced ? t('replaced') : points !== null && t('points', { points }),
  ];
  const gradeTile = (
    <View
      style={[
        styles.tile,
        { backgroundColor: isReplaced ? colors.textMuted : color },
      ]}
    >
      <ThemedText variant="heading" color={colors.textOnAccent}>
        {grade}
      </ThemedText>
    </View>
  );

  return (
    <RowCard
      art="open_book"
      accentColor={color}
      leading={hasGradeTile ? gradeTile : undefined}
      title={subject}
      subtitle={details.filter(Boolean).join(' · ')}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  tile: {
    minWidth: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radii.control,
  },
});
