import { MeterRow } from '../../charts/MeterRow';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { getItemAt } from '../../../games/collections';
import {
  type BudgetState,
  MAX_WELLBEING,
} from '../../../games/survival-simulator/rules';
import { gamePalettes } from '../../../theme/arcadePalette';
import type { ArtName } from '../../../theme/art.generated';
import { colors, radii, spacing } from '../../../theme/tokens';
import { formatPounds } from '../../../utils/format';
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
      <MeterRow
        isLarge
        meters={[
          {
            art: 'money_bag',
            label:
              balance < 0
                ? t('survival.overdrawn')
                : t('survival.goal', { amount: formatPounds(takeHomePay) }),
            valueText: formatPounds(balance),
            fraction: balance / takeHomePay,
            color: colors.primary,
          },
          {
            art: getItemAt(MOOD_ART, moodIndex),
            label: t('survival.wellbeing'),
            valueText: String(wellbeing),
            fraction: wellbeing / MAX_WELLBEING,
            color: accent,
          },
        ]}
      />
    </GradientPanel>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 0,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.card,
  },
});
