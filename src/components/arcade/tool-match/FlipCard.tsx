import Check from 'lucide-react-native/icons/check';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import type { MatchCard } from '../../../games/tool-match/rules';
import { useSceneLayout } from '../../../hooks/arcade/useSceneLayout';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { sceneColors } from '../../../theme/arcadePalette';
import {
  applyOpacity,
  colors,
  radii,
  sizes,
  spacing,
} from '../../../theme/tokens';
import { Art, type ArtReference } from '../../common/Art';
import { SpringPressable } from '../../common/SpringPressable';
import { ThemedText } from '../../common/ThemedText';

const FLIP_DURATION_MS = 260;
const ART_SIZE = 72;

interface FlipCardProps {
  cardNumber: number;
  label: string;
  art: ArtReference;
  face: MatchCard['face'];
  isFaceUp: boolean;
  isMatched: boolean;
  onPress: () => void;
}

export function FlipCard({
  cardNumber,
  label,
  art,
  face,
  isFaceUp,
  isMatched,
  onPress,
}: FlipCardProps): ReactElement {
  const { t } = useTranslation('games');
  const { sceneScale } = useSceneLayout();
  const isShown = isFaceUp || isMatched;
  const flipProgress = useSharedValue(0);
  useEffect(() => {
    flipProgress.value = withTiming(isShown ? 1 : 0, {
      duration: FLIP_DURATION_MS,
    });
  }, [flipProgress, isShown]);
  useAnnouncement(isFaceUp ? label : undefined);

  const backStyle = useAnimatedStyle(() => ({
    transform: [{ scaleX: Math.max(0, 1 - 2 * flipProgress.value) }],
  }));
  const frontStyle = useAnimatedStyle(() => ({
    transform: [{ scaleX: Math.max(0, 2 * flipProgress.value - 1) }],
  }));

  return (
    <SpringPressable
      aria-label={
        isShown
          ? label
          : t(`toolMatch.faceDown.${face}`, { number: cardNumber })
      }
      disabled={isMatched}
      onPress={onPress}
      style={styles.card}
    >
      <Animated.View
        aria-hidden
        style={[
          styles.side,
          face === 'job' ? styles.jobBack : styles.toolBack,
          backStyle,
        ]}
      >
        <Art
          name={face === 'job' ? 'briefcase' : 'toolbox'}
          size={ART_SIZE * sceneScale}
        />
      </Animated.View>
      <Animated.View
        aria-hidden
        style={[
          styles.side,
          isMatched ? styles.matched : styles.front,
          frontStyle,
        ]}
      >
        <Art name={art} size={ART_SIZE * sceneScale} />
        <ThemedText
          variant="captionStrong"
          color={colors.textOnAccent}
          align="center"
          maxFontSizeMultiplier={1.2}
        >
          {label}
        </ThemedText>
        {isMatched && (
          <View style={styles.tick}>
            <Check
              color={colors.textOnAccent}
              size={sizes.iconSmall}
              strokeWidth={3.5}
            />
          </View>
        )}
      </Animated.View>
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, minHeight: 76 },
  side: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    borderBottomWidth: sizes.buttonEdge,
    borderColor: applyOpacity(colors.tabBar, 0.3),
  },
  jobBack: { backgroundColor: colors.blue },
  toolBack: { backgroundColor: sceneColors.wood },
  front: { backgroundColor: colors.paper },
  matched: { backgroundColor: colors.success },
  tick: { position: 'absolute', top: spacing.xs, right: spacing.xs },
});
