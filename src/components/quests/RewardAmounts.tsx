import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { colors, sizes, spacing } from '../../theme/tokens';
import { Art } from '../common/Art';
import { ThemedText } from '../common/ThemedText';
import { Row } from '../layout/Row';

interface RewardAmountsProps {
  xp: number;
  coins: number;
}

export function RewardAmounts({ xp, coins }: RewardAmountsProps): ReactElement {
  const { t } = useTranslation('quests');
  return (
    <Row
      accessible
      role="img"
      aria-label={t('rewardLabel', { xp, coins })}
      gap={spacing.xs}
      isWrapping
    >
      <Art name="glowing_star" size={sizes.iconSmall} />
      <ThemedText
        maxFontSizeMultiplier={1.4}
        variant="captionStrong"
        color={colors.lilac}
      >
        {t('xp', { xp })}
      </ThemedText>
      <Art name="coin" size={sizes.iconSmall} />
      <ThemedText
        maxFontSizeMultiplier={1.4}
        variant="captionStrong"
        color={colors.primary}
      >
        {coins}
      </ThemedText>
    </Row>
  );
}
