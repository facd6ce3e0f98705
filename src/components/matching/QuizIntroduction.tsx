import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Interest } from '../../api/generated/matchingApi';
import { useContentLayout } from '../../hooks/useContentLayout';
import { useServices } from '../../services/ServicesContext';
import type { ArtName } from '../../theme/art.generated';
import { interestGradients } from '../../theme/matchingPalette';
import { colors, radii, sizes, spacing } from '../../theme/tokens';
import { Art } from '../common/Art';
import { Floating } from '../common/Floating';
import { ThemedText } from '../common/ThemedText';

const CARD_ASPECT_RATIO = 1.4;
/** Ordered back to front. `side` is -1 for left and 1 for right. */
const SAMPLE_CARDS: { interest: Interest; art: ArtName; side: number }[] = [
  { interest: 'investigative', art: 'test_tube', side: -1 },
  { interest: 'artistic', art: 'artist_palette', side: 1 },
  { interest: 'enterprising', art: 'rocket', side: 0 },
];

export function QuizIntroduction(): ReactElement {
  const { t } = useTranslation('matching');
  const { Gradient } = useServices();
  const width =
    Math.min(useContentLayout().contentWidth, sizes.maxDialogWidth) * 0.36;
  const height = width * CARD_ASPECT_RATIO;

  return (
    <View style={styles.introduction}>
      <Floating style={[styles.fan, { width, height }]}>
        {SAMPLE_CARDS.map(({ interest, art, side }) => (
          <Gradient
            key={interest}
            colors={[...interestGradients[interest]]}
            style={[
              styles.card,
              {
                transform: [
                  { translateX: side * width * 0.72 },
                  { translateY: Math.abs(side) * spacing.lg },
                  { rotate: `${side * 14}deg` },
                ],
              },
            ]}
          >
            <Art name={art} size={width * 0.6} />
          </Gradient>
        ))}
      </Floating>
      <ThemedText role="heading" variant="title" align="center">
        {t('intro.heading')}
      </ThemedText>
      <ThemedText align="center">{t('intro.message')}</ThemedText>
      <ThemedText variant="caption" color={colors.textMuted} align="center">
        {t('intro.reassurance')}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  introduction: { flexGrow: 1, justifyContent: 'center', gap: spacing.md },
  fan: {
    alignSelf: 'center',
    marginTop: spacing.sm,
    marginBottom: spacing.xxl,
  },
  card: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.card,
    borderWidth: 2,
    borderColor: colors.glass,
  },
});
