import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import type { HouseTotal } from '../../api/generated/leaderboardsApi';
import { getHouse } from '../../config/houses';
import { useServices } from '../../services/ServicesContext';
import {
  applyOpacity,
  colors,
  radii,
  sizes,
  spacing,
} from '../../theme/tokens';
import { formatNumber } from '../../utils/format';
import { Art } from '../common/Art';
import { ThemedText } from '../common/ThemedText';

const MIN_BAR_HEIGHT = 58;
const GROWTH_DURATION_MS = 700;

interface HouseColumnProps {
  total: HouseTotal;
  leadingXp: number;
  maxBarHeight: number;
}

export function HouseColumn({
  total,
  leadingXp,
  maxBarHeight,
}: HouseColumnProps): ReactElement {
  const { t } = useTranslation(['leaderboards', 'common']);
  const { Gradient } = useServices();
  const house = getHouse(total.houseId);
  const name = t(`common:houses.${house.key}.name`);
  const xpText = formatNumber(total.xp);
  const fraction = leadingXp > 0 ? total.xp / leadingXp : 0;
  const barHeight = Math.max(MIN_BAR_HEIGHT, fraction * maxBarHeight);

  const height = useSharedValue(MIN_BAR_HEIGHT);
  useEffect(() => {
    height.value = withTiming(barHeight, { duration: GROWTH_DURATION_MS });
  }, [barHeight, height]);
  const barStyle = useAnimatedStyle(() => ({ minHeight: height.value }));

  return (
    <View
      accessible
      role="img"
      aria-label={t('houseLabel', { name, rank: total.rank, xp: xpText })}
      style={styles.column}
    >
      {total.rank === 1 && total.xp > 0 && (
        <Art name="crown" size={sizes.artSmall} style={styles.crown} />
      )}
      <Art name={house.art} size={54} />
      <Animated.View style={[styles.bar, barStyle]}>
        <Gradient
          colors={[house.color, applyOpacity(house.color, 0.72)]}
          style={StyleSheet.absoluteFill}
        />
        <ThemedText
          variant="subheading"
          color={colors.textOnAccent}
          maxFontSizeMultiplier={1.2}
        >
          {name}
        </ThemedText>
        <ThemedText
          variant="captionStrong"
          color={colors.textOnAccent}
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {xpText}
        </ThemedText>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, alignItems: 'center' },
  crown: { marginBottom: -spacing.sm, zIndex: 1 },
  bar: {
    alignSelf: 'stretch',
    alignItems: 'center',
    marginTop: spacing.xs,
    paddingVertical: spacing.sm,
    overflow: 'hidden',
    borderRadius: radii.small,
    borderTopLeftRadius: radii.control,
    borderTopRightRadius: radii.control,
  },
});
