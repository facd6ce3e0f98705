import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import type { InterestCard } from '../../api/generated/matchingApi';
import { useServices } from '../../services/ServicesContext';
import { interestGradients } from '../../theme/matchingPalette';
import { colors, radii, spacing } from '../../theme/tokens';
import { Art } from '../common/Art';
import { ThemedText } from '../common/ThemedText';

const ART_SHARE_OF_WINDOW = 0.21;
const MAX_FONT_SCALE = 1.4;

export function CardFace({ card }: { card: InterestCard }): ReactElement {
  const { t } = useTranslation('matching');
  const { Gradient } = useServices();
  const { height, fontScale } = useWindowDimensions();

  return (
    <Gradient
      colors={[...interestGradients[card.interest]]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={styles.face}
    >
      <Art
        name={card.art}
        size={(height * ART_SHARE_OF_WINDOW) / fontScale}
        style={styles.art}
      />
      <ThemedText selectable={false} maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {t('quiz.question')}
      </ThemedText>
      <ThemedText
        role="heading"
        variant="heading"
        align="center"
        selectable={false}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {card.text}
      </ThemedText>
    </Gradient>
  );
}

const styles = StyleSheet.create({
  face: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.xl,
    borderRadius: radii.dialog,
    borderWidth: 1,
    borderColor: colors.glass,
  },
  art: { marginBottom: spacing.lg },
});
