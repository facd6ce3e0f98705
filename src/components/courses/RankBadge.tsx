import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ArtName } from '../../theme/art.generated';
import {
  applyOpacity,
  colors,
  radii,
  sizes,
  spacing,
} from '../../theme/tokens';
import { Art } from '../common/Art';
import { ThemedText } from '../common/ThemedText';

const MEDAL_ART: readonly ArtName[] = [
  '1st_place_medal',
  '2nd_place_medal',
  '3rd_place_medal',
];

export function RankBadge({ rank }: { rank: number }): ReactElement {
  const { t } = useTranslation('courses');
  return (
    <View
      accessible
      role="img"
      aria-label={t('league.position', { rank })}
      style={styles.badge}
    >
      {rank <= MEDAL_ART.length ? (
        <Art name={MEDAL_ART[rank - 1]} size={sizes.art - spacing.sm} />
      ) : (
        <ThemedText variant="subheading" maxFontSizeMultiplier={1.2}>
          {t('course.rank', { rank })}
        </ThemedText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    width: sizes.control,
    height: sizes.control,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    backgroundColor: applyOpacity(colors.violet, 0.24),
  },
});
