import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import type { NextUp } from '../../api/generated/worldApi';
import { useContentLayout } from '../../hooks/useContentLayout';
import { useLoopProgress } from '../../hooks/useLoopProgress';
import { createTargetAction } from '../../navigation/navigationTarget';
import { applyOpacity, colors, radii, spacing } from '../../theme/tokens';
import { ArtTile } from '../common/ArtTile';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { ThemedText } from '../common/ThemedText';

const PULSE_DURATION_MS = 1100;

export function NextUpCard({ nextUp }: { nextUp: NextUp }): ReactElement {
  const { t } = useTranslation('world');
  const navigation = useNavigation();
  const { isNarrow } = useContentLayout();
  const progress = useLoopProgress(PULSE_DURATION_MS);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: progress.value }));

  const action = t(nextUp.target.screen === 'Quests' ? 'go' : 'play');

  return (
    <Card style={styles.card}>
      {!isNarrow && <ArtTile name={nextUp.art} size={48} />}
      <View style={styles.text}>
        <ThemedText
          variant="caption"
          maxFontSizeMultiplier={1.2}
          color={colors.textMuted}
        >
          {t('nextUp')}
        </ThemedText>
        <ThemedText variant="subheading" maxFontSizeMultiplier={1.2}>
          {nextUp.title}
        </ThemedText>
      </View>
      <View>
        <Animated.View style={[styles.glow, pulseStyle]} />
        <Button
          label={action}
          accessibilityLabel={t('playActivity', {
            action,
            title: nextUp.title,
          })}
          isCompact
          onPress={() => navigation.dispatch(createTargetAction(nextUp.target))}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md - 2,
    backgroundColor: colors.shade,
  },
  text: { flex: 1 },
  glow: {
    position: 'absolute',
    inset: -spacing.xs,
    borderRadius: radii.card,
    backgroundColor: applyOpacity(colors.primary, 0.3),
  },
});
