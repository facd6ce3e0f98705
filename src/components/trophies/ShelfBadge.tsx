import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Trophy } from '../../api/generated/trophiesApi';
import { colors, spacing } from '../../theme/tokens';
import { SpringPressable } from '../common/SpringPressable';
import { ThemedText } from '../common/ThemedText';
import { Medal } from './Medal';

const MEDAL_SIZE = 76;

interface ShelfBadgeProps {
  badge: Trophy;
  onPress: () => void;
}

export function ShelfBadge({ badge, onPress }: ShelfBadgeProps): ReactElement {
  const { t } = useTranslation('dorm');
  const { name, requirement } = badge;

  return (
    <SpringPressable
      aria-label={
        requirement
          ? t('trophies.lockedLabel', { name, ...requirement })
          : t('trophies.earnedLabel', { name })
      }
      onPress={onPress}
      style={styles.badge}
    >
      <Medal badge={badge} size={MEDAL_SIZE} />
      <ThemedText
        maxFontSizeMultiplier={1.3}
        variant="captionStrong"
        align="center"
        color={requirement ? colors.textMuted : colors.text}
      >
        {name}
      </ThemedText>
      <ThemedText
        maxFontSizeMultiplier={1.3}
        variant="caption"
        color={requirement ? colors.textMuted : colors.primary}
      >
        {requirement ? t('progress', requirement) : t('trophies.earned')}
      </ThemedText>
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
    paddingHorizontal: 2,
  },
});
