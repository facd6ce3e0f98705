import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Path } from 'react-native-svg';
import type { CeoDecision } from '../../../api/generated/arcadeApi';
import type { Side } from '../../../games/sixty-second-ceo/rules';
import { useSceneLayout } from '../../../hooks/arcade/useSceneLayout';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { gamePalettes, sceneColors } from '../../../theme/arcadePalette';
import { colors, radii, sizes, spacing } from '../../../theme/tokens';
import { Art } from '../../common/Art';
import { PopIn } from '../../common/PopIn';
import { SwipeCard } from '../../common/SwipeCard';
import { Tag } from '../../common/Tag';
import { ThemedText } from '../../common/ThemedText';
import { Row } from '../../layout/Row';
import { GradientPanel } from '../GradientPanel';
import { SceneBackdrop } from '../SceneBackdrop';

const ART_SIZE = 168;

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
  useAnnouncement(decision.text);

  return (
    <PopIn initialScale={0.92} style={styles.fill}>
      <View style={styles.nextCard} />
      <SwipeCard
        stamps={{
          left: { label: decision.left.label, color: colors.paper },
          right: { label: decision.right.label, color: colors.lilac },
        }}
        onSwipe={onDecide}
      >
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
        </GradientPanel>
      </SwipeCard>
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
});
