import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getItemAt } from '../../../games/collections';
import {
  type BudgetState,
  MAX_WELLBEING,
} from '../../../games/survival-simulator/rules';
import { gamePalettes } from '../../../theme/arcadePalette';
import type { ArtName } from '../../../theme/art.generated';
import { radii, spacing } from '../../../theme/tokens';
import { formatPounds } from '../../../utils/format';
import { Art } from '../../common/Art';
import { ProgressBar } from '../../common/ProgressBar';
import { ThemedText } from '../../common/ThemedText';
import { Row } from '../../layout/Row';
import { GradientPanel } from '../GradientPanel';

const MOOD_ART: ArtName[] = [
  'weary_face',
  'confused_face',
  'slightly_smiling_face',
  'smiling_face_with_smiling_eyes',
  'star_struck',
];

export function BankCard({
  state: { balance, wellbeing, takeHomePay },
}: {
  state: BudgetState;
}): ReactElement {
  const { t } = useTranslation('games');
  const { panel, accent } = gamePalettes['survival-simulator'];
  const moodIndex = Math.round(
    (wellbeing / MAX_WELLBEING) * (MOOD_ART.length - 1),
  );

  return (
    <GradientPanel stops={panel} style={styles.card}>
      <View style={styles.column}>
        <ThemedText variant="caption">
          {t(balance < 0 ? 'survival.overdrawn' : 'survival.balance')}
        </ThemedText>
        <ThemedText variant="title">{formatPounds(balance)}</ThemedText>
        <ProgressBar
          fraction={balance / takeHomePay}
          label={t('survival.goal', { amount: formatPounds(takeHomePay) })}
        />
        <ThemedText variant="caption">
          {t('survival.goal', { amount: formatPounds(takeHomePay) })}
        </ThemedText>
      </View>
      <View style={styles.column}>
        <ThemedText variant="caption">{t('survival.wellbeing')}</ThemedText>
        <Row>
          <Art name={getItemAt(MOOD_ART, moodIndex)} size={spacing.xxl} />
          <ThemedText variant="title">{wellbeing}</ThemedText>
        </Row>
        <ProgressBar
          fraction={wellbeing / MAX_WELLBEING}
          label={t('survival.wellbeing')}
          color={accent}
        />
      </View>
    </GradientPanel>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 0,
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.card,
  },
  column: { flex: 1, gap: 2 },
});
