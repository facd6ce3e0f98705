import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { EntrantDistribution } from '../../api/generated/coursesApi';
import { colors, radii, spacing } from '../../theme/tokens';
import { findBandIndex } from '../../utils/courses/pointsChart';
import { Card } from '../common/Card';
import { Footnote } from '../common/Footnote';
import { ThemedText } from '../common/ThemedText';

const BAR_AREA_HEIGHT = 96;
const MIN_BAR_HEIGHT = 3;
const LABEL_WIDTH = 72;
const BANDS_PER_TICK = 3;

interface EntrantsChartProps {
  entrants: EntrantDistribution;
  studentPoints: number | null;
}

export function EntrantsChart({
  entrants,
  studentPoints,
}: EntrantsChartProps): ReactElement {
  const { t } = useTranslation('courses');
  const { bands, medianPoints: median } = entrants;
  const maxPercentage = Math.max(...bands.map(band => band.percentage));
  const studentBandIndex =
    studentPoints === null ? undefined : findBandIndex(bands, studentPoints);
  const studentLabel =
    studentPoints === null ? '' : t('detail.you', { points: studentPoints });

  return (
    <Card>
      <View
        accessible
        role="img"
        aria-label={`${t('detail.chartLabel', { median })} ${studentLabel}`}
        style={[styles.chart, studentLabel !== '' && styles.markedChart]}
      >
        {bands.map((band, index) => {
          const isStudentBand = index === studentBandIndex;
          const height = Math.max(
            MIN_BAR_HEIGHT,
            (BAR_AREA_HEIGHT * band.percentage) / maxPercentage,
          );
          return (
            <View key={band.minPoints} style={styles.band}>
              {isStudentBand && (
                <>
                  <View style={styles.markerLine} />
                  <View style={styles.marker}>
                    <ThemedText
                      variant="captionStrong"
                      color={colors.textOnAccent}
                      align="center"
                      maxFontSizeMultiplier={1}
                    >
                      {studentLabel}
                    </ThemedText>
                  </View>
                </>
              )}
              <View
                style={[
                  styles.bar,
                  { height },
                  band.percentage === 0 && styles.emptyBar,
                  isStudentBand && styles.studentBar,
                ]}
              />
              {index % BANDS_PER_TICK === 1 && (
                <ThemedText
                  variant="caption"
                  color={colors.textMuted}
                  align="center"
                  maxFontSizeMultiplier={1}
                  style={styles.tick}
                >
                  {band.minPoints}
                </ThemedText>
              )}
            </View>
          );
        })}
      </View>
      <ThemedText>{t('detail.entrantsNote', { median })}</ThemedText>
      <Footnote>
        {t('detail.entrantsSource', {
          count: entrants.cohortSize,
          period: entrants.period,
        })}{' '}
        {entrants.isCourseLevel ? '' : t('detail.pooled')}
      </Footnote>
    </Card>
  );
}

const styles = StyleSheet.create({
  chart: {
    flexDirection: 'row',
    gap: 3,
    marginBottom: spacing.xl,
    marginHorizontal: spacing.md,
  },
  markedChart: { marginTop: spacing.xxl },
  band: {
    flex: 1,
    height: BAR_AREA_HEIGHT,
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
  bar: {
    alignSelf: 'stretch',
    borderTopLeftRadius: 5,
    borderTopRightRadius: 5,
    backgroundColor: colors.violet,
  },
  emptyBar: { backgroundColor: colors.border },
  studentBar: { backgroundColor: colors.primary },
  markerLine: {
    position: 'absolute',
    top: -spacing.md,
    bottom: 0,
    width: 2,
    backgroundColor: colors.primary,
  },
  marker: {
    position: 'absolute',
    top: -spacing.xxl,
    width: LABEL_WIDTH,
    paddingVertical: 2,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
  // A tick names its band's lower edge, so it is centred on the band's left side.
  tick: {
    position: 'absolute',
    top: BAR_AREA_HEIGHT + spacing.xs,
    left: -LABEL_WIDTH / 4,
    width: LABEL_WIDTH / 2,
  },
});
