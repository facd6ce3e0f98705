import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { CareerWithPay } from '../../../games/careerPay';
import { useSceneLayout } from '../../../hooks/arcade/useSceneLayout';
import { sceneColors } from '../../../theme/arcadePalette';
import { colors, spacing } from '../../../theme/tokens';
import { formatPounds } from '../../../utils/format';
import { Art } from '../../common/Art';
import { PopIn } from '../../common/PopIn';
import { ThemedText } from '../../common/ThemedText';
import { GradientPanel } from '../GradientPanel';

const ART_SIZE = 112;

interface PayCardProps {
  career: CareerWithPay;
  stops: readonly string[];
  isRevealed: boolean;
}

export function PayCard({
  career,
  stops,
  isRevealed,
}: PayCardProps): ReactElement {
  const { t } = useTranslation('games');
  const { sceneScale, isShortScreen } = useSceneLayout();
  return (
    <PopIn initialScale={0.92} style={styles.card}>
      <GradientPanel stops={stops} style={styles.panel}>
        <Art name={career.art} size={ART_SIZE * sceneScale} />
        <ThemedText
          variant={isShortScreen ? 'subheading' : 'heading'}
          align="center"
        >
          {career.title}
        </ThemedText>
        <PopIn key={String(isRevealed)} initialScale={1.5}>
          <ThemedText
            variant={isShortScreen ? 'title' : 'display'}
            color={isRevealed ? sceneColors.litWindow : colors.text}
          >
            {isRevealed
              ? formatPounds(career.pay.experienced)
              : t('higherOrLower.hiddenPay')}
          </ThemedText>
        </PopIn>
      </GradientPanel>
    </PopIn>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  panel: { gap: 0, paddingVertical: spacing.lg },
});
