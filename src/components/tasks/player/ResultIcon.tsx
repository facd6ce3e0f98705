import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../../../theme/tokens';

export function getResultColor(isCorrect: boolean): string {
  return isCorrect ? colors.success : colors.error;
}

export function ResultIcon({
  isCorrect,
}: {
  isCorrect: boolean;
}): ReactElement {
  const { t } = useTranslation('tasks');
  const Icon = isCorrect ? Check : X;
  return (
    <View
      role="img"
      aria-label={t(isCorrect ? 'player.correct' : 'player.incorrect')}
      style={[styles.icon, { backgroundColor: getResultColor(isCorrect) }]}
    >
      <Icon
        color={colors.textOnAccent}
        size={sizes.iconSmall}
        strokeWidth={3.5}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  icon: {
    width: spacing.xl,
    height: spacing.xl,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
