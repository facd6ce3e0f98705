import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { SalaryClaim } from '../../../games/salary-or-bluff/rules';
import { gamePalettes, sceneColors } from '../../../theme/arcadePalette';
import { colors, radii, sizes, spacing } from '../../../theme/tokens';
import { formatPounds } from '../../../utils/format';
import { Art } from '../../common/Art';
import { PopIn } from '../../common/PopIn';
import { ThemedText } from '../../common/ThemedText';
import { GradientPanel } from '../GradientPanel';
import { useSceneScale } from '../useSceneScale';

const ART_SIZE = 150;

interface ClaimStageProps {
  claim: SalaryClaim;
  isRevealed: boolean;
}

export function ClaimStage({
  claim,
  isRevealed,
}: ClaimStageProps): ReactElement {
  const { t } = useTranslation('games');
  const sceneScale = useSceneScale();
  const { career, stage, claimedSalary, isTrue } = claim;

  return (
    <GradientPanel
      stops={gamePalettes['salary-or-bluff'].panel}
      style={styles.stage}
    >
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg
          width="100%"
          height="100%"
          viewBox="0 0 100 100"
          preserveAspectRatio="none"
        >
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
        </Svg>
      </View>
      <PopIn key={career.id} style={styles.bubble}>
        <ThemedText color={colors.textOnAccent} align="center">
          {t(`salaryOrBluff.claim.${stage}`)}
        </ThemedText>
        <ThemedText
          variant={sceneScale < 0.75 ? 'title' : 'display'}
          color={colors.textOnAccent}
        >
          {formatPounds(claimedSalary)}
        </ThemedText>
        <View style={styles.bubbleTail} />
      </PopIn>
      <Art name={career.art} size={ART_SIZE * sceneScale} />
      <View style={styles.nameplate}>
        <ThemedText
          variant="subheading"
          color={colors.textOnAccent}
          align="center"
        >
          {career.title}
        </ThemedText>
      </View>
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
  nameplate: {
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.sm,
    borderRadius: radii.small,
    borderBottomWidth: sizes.buttonEdge,
    borderColor: colors.primaryEdge,
    backgroundColor: colors.primary,
  },
  stampPosition: { position: 'absolute', top: '48%', right: spacing.md },
  stamp: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.small,
    borderWidth: 3,
    borderColor: colors.white,
    transform: [{ rotate: '-10deg' }],
  },
});
