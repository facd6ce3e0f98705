import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../services/ServicesContext';
import { colors, radii, spacing } from '../../theme/tokens';
import { ThemedText } from '../common/ThemedText';

/** Most careers share this scale, so that their bars can be compared. */
const DEFAULT_SCALE_POUNDS = 100_000;
const MARKER_LABEL_WIDTH = 160;

interface PayBarProps {
  low: number;
  high: number;
  ukMedian: number;
}

export function PayBar({ low, high, ukMedian }: PayBarProps): ReactElement {
  const { t } = useTranslation('careers');
  const { Gradient } = useServices();
  const scale = Math.max(DEFAULT_SCALE_POUNDS, high * 1.05);
  const toPercent = (pounds: number): `${number}%` =>
    `${(100 * pounds) / scale}%`;

  return (
    <View aria-hidden style={styles.chart}>
      <View style={styles.track}>
        <Gradient
          colors={[colors.blue, colors.green]}
          start={{ x: 0, y: 0 }}
          end={{ x: 1, y: 0 }}
          style={[
            styles.range,
            { left: toPercent(low), width: toPercent(high - low) },
          ]}
        />
        <View style={[styles.marker, { left: toPercent(ukMedian) }]} />
      </View>
      <ThemedText
        variant="caption"
        color={colors.textMuted}
        align="center"
        style={[styles.markerLabel, { left: toPercent(ukMedian) }]}
      >
        {t('pay.ukAverage')}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: spacing.xs },
  track: {
    height: spacing.md,
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.tabBar,
  },
  range: { minWidth: spacing.md, height: spacing.md, borderRadius: radii.pill },
  marker: {
    position: 'absolute',
    width: 3,
    height: spacing.xl - spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.white,
  },
  markerLabel: {
    width: MARKER_LABEL_WIDTH,
    marginLeft: -MARKER_LABEL_WIDTH / 2,
  },
});
