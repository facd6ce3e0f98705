import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../../theme/tokens';
import { Art } from '../common/Art';
import { ThemedText } from '../common/ThemedText';

const STEPS = [
  { id: 'idea', art: 'light_bulb' },
  { id: 'brand', art: 'artist_palette' },
  { id: 'pitch', art: 'handshake' },
  { id: 'trading', art: 'chart_increasing' },
] as const;
const DISC_SIZE = 56;

export function JourneyPath({
  currentIndex,
}: {
  currentIndex: number;
}): ReactElement {
  const { t } = useTranslation('business');
  return (
    <View style={styles.path}>
      <View style={styles.track} />
      {STEPS.map(({ id, art }, index) => (
        <View key={id} style={styles.step}>
          <View
            style={[
              styles.disc,
              index < currentIndex && styles.doneDisc,
              index === currentIndex && styles.currentDisc,
            ]}
          >
            {index < currentIndex ? (
              <Check
                color={colors.textOnAccent}
                size={sizes.artSmall}
                strokeWidth={3.5}
              />
            ) : (
              <Art name={art} size={sizes.artSmall + 6} />
            )}
          </View>
          <ThemedText
            variant="captionStrong"
            color={index === currentIndex ? colors.primary : colors.textMuted}
            align="center"
            maxFontSizeMultiplier={1.5}
          >
            {t(`journey.${id}`)}
          </ThemedText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  path: { flexDirection: 'row', paddingVertical: spacing.sm },
  track: {
    position: 'absolute',
    left: '12.5%',
    right: '12.5%',
    top: spacing.sm + DISC_SIZE / 2 - 3,
    height: 6,
    backgroundColor: colors.border,
  },
  step: { flex: 1, alignItems: 'center', gap: spacing.xs },
  disc: {
    width: DISC_SIZE,
    height: DISC_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 3,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  doneDisc: {
    borderColor: colors.successEdge,
    backgroundColor: colors.success,
  },
  currentDisc: {
    borderColor: colors.primary,
    backgroundColor: colors.surfaceRaised,
  },
});
