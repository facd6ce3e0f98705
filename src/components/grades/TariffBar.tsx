import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ScoredGrade } from '../../api/generated/gradesApi';
import { colors, radii, spacing } from '../../theme/tokens';
import { ThemedText } from '../common/ThemedText';
import { getGradeColor } from './gradeColors';

/** The highest tariff estimate of any course. A larger total extends the scale. */
const DEFAULT_SCALE_POINTS = 168;
const MIN_LABELLED_FRACTION = 0.08;

interface TariffBarProps {
  grades: ScoredGrade[];
  tariffPoints: number;
}

/** Stacks each counted grade's points. It is hidden from screen readers, because the list repeats it. */
export function TariffBar({
  grades,
  tariffPoints,
}: TariffBarProps): ReactElement {
  const scale = Math.max(DEFAULT_SCALE_POINTS, tariffPoints);

  return (
    <View aria-hidden style={styles.track}>
      {grades.map(({ points, isReplaced }, index) =>
        points && !isReplaced ? (
          <View
            key={index}
            style={[
              styles.segment,
              {
                width: `${(100 * points) / scale}%`,
                backgroundColor: getGradeColor(index),
              },
            ]}
          >
            <ThemedText
              variant="captionStrong"
              color={colors.textOnAccent}
              allowFontScaling={false}
            >
              {points / scale > MIN_LABELLED_FRACTION ? points : ''}
            </ThemedText>
          </View>
        ) : null,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    height: spacing.xxl + spacing.xs,
    flexDirection: 'row',
    borderRadius: radii.small + 2,
    backgroundColor: colors.surfaceSunken,
  },
  segment: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.small + 2,
    borderWidth: 2,
    borderColor: colors.surfaceSunken,
  },
});
