import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { BudgetOption } from '../../../api/generated/arcadeApi';
import { sizes, spacing } from '../../../theme/tokens';
import { formatPounds } from '../../../utils/format';
import { Art } from '../../common/Art';
import { RowCard } from '../../common/RowCard';

interface BudgetOptionsProps {
  options: BudgetOption[];
  onChoose: (option: BudgetOption) => void;
}

export function BudgetOptions({
  options,
  onChoose,
}: BudgetOptionsProps): ReactElement {
  const { t } = useTranslation('games');

  function describeOption({ cost, wellbeing }: BudgetOption): string {
    const money = t(cost < 0 ? 'survival.gain' : 'survival.cost', {
      amount: formatPounds(Math.abs(cost)),
    });
    const mood = t('survival.wellbeingChange', {
      change: wellbeing > 0 ? `+${wellbeing}` : wellbeing,
    });
    return `${cost === 0 ? t('survival.free') : money} · ${mood}`;
  }

  return (
    <View style={styles.options}>
      {options.map(option => (
        <RowCard
          key={option.label}
          title={option.label}
          subtitle={describeOption(option)}
          leading={
            option.art !== null && (
              <Art name={option.art} size={sizes.touchTarget} />
            )
          }
          onPress={() => onChoose(option)}
          style={styles.option}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  options: { gap: spacing.sm },
  option: { paddingVertical: spacing.sm },
});
