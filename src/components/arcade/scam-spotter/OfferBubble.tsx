import Flag from 'lucide-react-native/icons/flag';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { JobOffer } from '../../../api/generated/arcadeApi';
import { sceneColors } from '../../../theme/arcadePalette';
import { colors, radii, sizes, spacing } from '../../../theme/tokens';
import { SpringPressable } from '../../common/SpringPressable';
import { ThemedText } from '../../common/ThemedText';

interface OfferBubbleProps {
  part: JobOffer['parts'][number];
  isFlagged: boolean;
  isRevealed: boolean;
  onPress: () => void;
}

export function OfferBubble({
  part: { text, warning },
  isFlagged,
  isRevealed,
  onPress,
}: OfferBubbleProps): ReactElement {
  const { t } = useTranslation('games');
  const isMarked = isRevealed ? warning !== null : isFlagged;

  return (
    <SpringPressable
      role="checkbox"
      aria-checked={isFlagged}
      disabled={isRevealed}
      onPress={onPress}
      style={styles.row}
    >
      <View style={[styles.bubble, isMarked && styles.marked]}>
        <ThemedText color={colors.textOnAccent}>{text}</ThemedText>
        {isRevealed && (isMarked || isFlagged) && (
          <ThemedText
            variant="captionStrong"
            color={isMarked ? colors.errorOnPaper : colors.successOnPaper}
          >
            {warning ?? t('scamSpotter.falseFlag')}
          </ThemedText>
        )}
      </View>
      <Flag
        size={sizes.icon}
        color={isFlagged ? colors.error : colors.textMuted}
        fill={isFlagged ? colors.error : colors.transparent}
      />
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  bubble: {
    flex: 1,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
    borderBottomLeftRadius: spacing.xs,
    backgroundColor: colors.white,
  },
  marked: { backgroundColor: sceneColors.mistakeHighlight },
});
