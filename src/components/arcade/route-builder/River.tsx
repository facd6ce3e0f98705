import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { ArcadeCareer, RouteStep } from '../../../api/generated/arcadeApi';
import { gamePalettes, sceneColors } from '../../../theme/arcadePalette';
import { colors, radii, sizes, spacing } from '../../../theme/tokens';
import { Art } from '../../common/Art';
import { PopIn } from '../../common/PopIn';
import { ThemedText } from '../../common/ThemedText';
import { GradientPanel } from '../GradientPanel';

const STONE_SIZE = 46;
/** The vertical position of each stone, as a fraction of the river's free height. */
const STONE_POSITIONS = [0.2, 0.75, 0.3, 0.8];

interface RiverProps {
  route: RouteStep[];
  career: ArcadeCareer;
  isCrossed: boolean;
}

export function River({ route, career, isCrossed }: RiverProps): ReactElement {
  const { t } = useTranslation('games');
  return (
    <GradientPanel
      stops={gamePalettes['route-builder'].panel}
      style={styles.river}
    >
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg
          width="100%"
          height="100%"
          viewBox="0 0 100 100"
          preserveAspectRatio="none"
        >
          <Path
            d="M0 0h15q5 25 1 50t2 50H0zM100 0H83q-3 25 1 50t-2 50h18z"
            fill={sceneColors.riverBank}
          />
          <Path
            d="M38 12q3-4 6 0t6 0M62 9q3-4 6 0t6 0M24 86q3-4 6 0t6 0M52 92q3-4 6 0t6 0"
            fill="none"
            stroke={colors.white}
            strokeWidth={0.7}
            opacity={0.35}
          />
        </Svg>
      </View>
      <View style={styles.bank}>
        <Art
          name={
            isCrossed ? 'footprints' : 'woman_student_medium_dark_skin_tone'
          }
          size={sizes.touchTarget}
        />
        <ThemedText
          variant="captionStrong"
          color={colors.textOnAccent}
          maxFontSizeMultiplier={1}
        >
          {t('routeBuilder.start')}
        </ThemedText>
      </View>
      {STONE_POSITIONS.map((position, index) => {
        const step = route[index];
        return (
          <View key={index} aria-hidden style={styles.lane}>
            <View style={{ flexGrow: position }} />
            {step ? (
              <PopIn
                key={step.id}
                initialScale={1.8}
                style={[styles.stone, isCrossed && styles.crossedStone]}
              >
                <Art name={step.art} size={spacing.xxl} />
              </PopIn>
            ) : (
              <View style={[styles.stone, styles.emptyStone]}>
                <ThemedText variant="subheading" maxFontSizeMultiplier={1}>
                  {index + 1}
                </ThemedText>
              </View>
            )}
            <View style={{ flexGrow: 1 - position }} />
          </View>
        );
      })}
      <View style={styles.bank}>
        <Art
          name={isCrossed ? 'party_popper' : 'triangular_flag'}
          size={sizes.artSmall}
        />
        <Art name={career.art} size={sizes.touchTarget} />
      </View>
    </GradientPanel>
  );
}

const styles = StyleSheet.create({
  river: {
    minHeight: 88,
    flexDirection: 'row',
    alignItems: 'stretch',
    gap: 0,
    padding: spacing.xs,
  },
  bank: { alignItems: 'center', justifyContent: 'center' },
  lane: { flex: 1, alignItems: 'center' },
  stone: {
    width: STONE_SIZE,
    height: STONE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: sceneColors.stone,
  },
  crossedStone: { backgroundColor: colors.primary },
  emptyStone: {
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: colors.white,
    backgroundColor: colors.transparent,
  },
});
