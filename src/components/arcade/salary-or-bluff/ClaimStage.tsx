import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Path } from 'react-native-svg';
import { getItemAt } from '../../../games/collections';
import type { SalaryClaim } from '../../../games/salary-or-bluff/rules';
import { useSceneLayout } from '../../../hooks/arcade/useSceneLayout';
import { gamePalettes, sceneColors } from '../../../theme/arcadePalette';
import type { ArtName } from '../../../theme/art.generated';
import { colors, radii, sizes, spacing } from '../../../theme/tokens';
import { formatPounds } from '../../../utils/format';
import { Art } from '../../common/Art';
import { PopIn } from '../../common/PopIn';
import { ThemedText } from '../../common/ThemedText';
import { Row } from '../../layout/Row';
import { GradientPanel } from '../GradientPanel';
import { SceneBackdrop } from '../SceneBackdrop';

const ART_SIZE = 184;
const CONTESTANT_ART: ArtName[] = [
  'woman_tipping_hand_dark_skin_tone',
  'man_tipping_hand_light_skin_tone',
  'woman_with_headscarf_medium_skin_tone',
  'man_raising_hand_medium_dark_skin_tone',
  'woman_shrugging_light_skin_tone',
  'man_wearing_turban_medium_skin_tone',
  'woman_raising_hand_medium_skin_tone',
  'man_shrugging_dark_skin_tone',
];

interface ClaimStageProps {
  claim: SalaryClaim;
  claimIndex: number;
  isRevealed: boolean;
}

export function ClaimStage({
  claim,
  claimIndex,
  isRevealed,
}: ClaimStageProps): ReactElement {
  const { t } = useTranslation('games');
  const { sceneScale, isShortScreen } = useSceneLayout();
  const { career, stage, claimedSalary, isTrue } = claim;

  return (
    <GradientPanel
      stops={gamePalettes['salary-or-bluff'].panel}
      style={styles.stage}
    >
      <SceneBackdrop>
        <Path
          d="M0 0h10l75 100H30zM100 0H90L15 100h55z"
          fill={sceneColors.spotlight}
          opacity={0.1}
        />
        <Path
          d="M0 0h16Q14 40 0 62zM100 0H84q2 40 16 62z"
          fill={sceneColors.awning}
          opacity={0.55}
        />
      </SceneBackdrop>
      <PopIn key={career.id} style={styles.bubble}>
        <ThemedText color={colors.textOnAccent} align="center">
          {t(`salaryOrBluff.claim.${stage}`)}
        </ThemedText>
        <ThemedText
          variant={isShortScreen ? 'title' : 'display'}
          color={colors.textOnAccent}
        >
          {formatPounds(claimedSalary)}
        </ThemedText>
        <View style={styles.bubbleTail} />
      </PopIn>
      <Art
        name={getItemAt(CONTESTANT_ART, claimIndex % CONTESTANT_ART.length)}
        size={ART_SIZE * sceneScale}
      />
      <Row style={styles.nameplate}>
        <Art name={career.art} size={spacing.xxl} />
        <ThemedText
          variant="subheading"
          color={colors.textOnAccent}
          style={styles.title}
        >
          {career.title}
        </ThemedText>
      </Row>
      {isRevealed && (
        <PopIn initialScale={2.5} style={styles.stampPosition}>
          <View
            style={[
              styles.stamp,
              { backgroundColor: isTrue ? colors.success : colors.error },
            ]}
          >
            <ThemedText variant="heading" color={colors.textOnAccent}>
              {t(isTrue ? 'salaryOrBluff.salary' : 'salaryOrBluff.bluff')}
            </ThemedText>
          </View>
        </PopIn>
      )}
    </GradientPanel>
  );
}

const styles = StyleSheet.create({
  stage: { gap: spacing.sm },
  bubble: {
    alignItems: 'center',
    marginBottom: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: colors.white,
  },
  bubbleTail: {
    position: 'absolute',
    bottom: -spacing.xs - 2,
    width: spacing.md,
    height: spacing.md,
    backgroundColor: colors.white,
    transform: [{ rotate: '45deg' }],
  },
  title: { flexShrink: 1 },
  nameplate: {
    minWidth: '70%',
    justifyContent: 'center',
    marginTop: -spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.small,
    borderBottomWidth: sizes.buttonEdge,
    borderColor: colors.primaryEdge,
    backgroundColor: colors.primary,
  },
  stampPosition: { position: 'absolute', top: '44%', left: '60%' },
  stamp: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.small,
    borderWidth: 3,
    borderColor: colors.white,
    transform: [{ rotate: '-10deg' }],
  },
});
