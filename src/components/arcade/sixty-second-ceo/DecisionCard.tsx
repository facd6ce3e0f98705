import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import { Path } from 'react-native-svg';
import { scheduleOnRN } from 'react-native-worklets';
import type { CeoDecision } from '../../../api/generated/arcadeApi';
import type { Side } from '../../../games/sixty-second-ceo/rules';
import { useSceneLayout } from '../../../hooks/arcade/useSceneLayout';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { gamePalettes, sceneColors } from '../../../theme/arcadePalette';
import {
  colors,
  radii,
  sizes,
  spacing,
  springConfig,
} from '../../../theme/tokens';
import { Art } from '../../common/Art';
import { PopIn } from '../../common/PopIn';
import { Tag } from '../../common/Tag';
import { ThemedText } from '../../common/ThemedText';
import { Row } from '../../layout/Row';
import { GradientPanel } from '../GradientPanel';
import { SceneBackdrop } from '../SceneBackdrop';

const ART_SIZE = 168;
const SWIPE_DISTANCE = 80;
const DEGREES_PER_POINT = 0.06;

interface DecisionCardProps {
  decision: CeoDecision;
  onDecide: (side: Side) => void;
}

export function DecisionCard({
  decision,
  onDecide,
}: DecisionCardProps): ReactElement {
  const { t } = useTranslation('games');
  const { sceneScale } = useSceneLayout();
  const offsetX = useSharedValue(0);
  useAnnouncement(decision.text);

  const swipe = usePanGesture({
    onUpdate: event => {
      offsetX.value = event.translationX;
    },
    onDeactivate: event => {
      if (!event.canceled && Math.abs(offsetX.value) >= SWIPE_DISTANCE) {
        scheduleOnRN(onDecide, offsetX.value < 0 ? 'left' : 'right');
      } else {
        offsetX.value = withSpring(0, springConfig);
      }
    },
  });
  const cardStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: offsetX.value },
      { rotate: `${offsetX.value * DEGREES_PER_POINT}deg` },
    ],
  }));
  const leftLabelStyle = useAnimatedStyle(() => ({
    opacity: Math.max(0, -offsetX.value / SWIPE_DISTANCE),
  }));
  const rightLabelStyle = useAnimatedStyle(() => ({
    opacity: Math.max(0, offsetX.value / SWIPE_DISTANCE),
  }));

  return (
    <PopIn initialScale={0.92} style={styles.fill}>
      <View style={styles.nextCard} />
      <GestureDetector gesture={swipe}>
        <Animated.View style={[styles.fill, cardStyle]}>
          <GradientPanel
            stops={gamePalettes['sixty-second-ceo'].panel}
            style={styles.card}
          >
            <SceneBackdrop>
              <Path
                d="M0 100V84h8V76h9v12h6v-7h10v10h8V85h9v6h9V79h8v9h6V72h9v12h8v-5h10v21z"
                fill={sceneColors.skyline}
                opacity={0.4}
              />
            </SceneBackdrop>
            <Art name={decision.art} size={ART_SIZE * sceneScale} />
            <Tag label={decision.speaker} isSolid />
            <ThemedText variant="heading" align="center" selectable={false}>
              {decision.text}
            </ThemedText>
            <Row gap={spacing.xs}>
              <ArrowLeft color={colors.lilac} size={sizes.iconSmall} />
              <ThemedText variant="caption" selectable={false}>
                {t('ceo.swipeHint')}
              </ThemedText>
              <ArrowRight color={colors.lilac} size={sizes.iconSmall} />
            </Row>
            <Animated.View
              aria-hidden
              style={[styles.leftLabel, leftLabelStyle]}
            >
              <Tag label={decision.left.label} color={colors.paper} isSolid />
            </Animated.View>
            <Animated.View
              aria-hidden
              style={[styles.rightLabel, rightLabelStyle]}
            >
              <Tag label={decision.right.label} isSolid />
            </Animated.View>
          </GradientPanel>
        </Animated.View>
      </GestureDetector>
    </PopIn>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  nextCard: {
    position: 'absolute',
    inset: spacing.xs,
    borderRadius: radii.dialog,
    backgroundColor: colors.surfaceRaised,
    transform: [{ rotate: '2.5deg' }],
  },
  card: { gap: spacing.sm },
  leftLabel: { position: 'absolute', top: spacing.lg, right: spacing.lg },
  rightLabel: { position: 'absolute', top: spacing.lg, left: spacing.lg },
});
