import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Path } from 'react-native-svg';
import type { ArcadeCareer, RouteStep } from '../../../api/generated/arcadeApi';
import { useSceneLayout } from '../../../hooks/arcade/useSceneLayout';
import { gamePalettes, sceneColors } from '../../../theme/arcadePalette';
import { colors, radii, sizes } from '../../../theme/tokens';
import { Art } from '../../common/Art';
import { PopIn } from '../../common/PopIn';
import { ThemedText } from '../../common/ThemedText';
import { GradientPanel } from '../GradientPanel';
import { SceneBackdrop } from '../SceneBackdrop';

const STONE_SIZE = 58;
const MIN_STONE_SIZE = 44;
/** The vertical position of each stone, as a fraction of the river's free height. */
const STONE_POSITIONS = [0.3, 0.7, 0.3, 0.7];
const HOP_DELAY_MS = 160;

interface RiverProps {
  route: RouteStep[];
  career: ArcadeCareer;
  isCrossed: boolean;
}

export function River({ route, career, isCrossed }: RiverProps): ReactElement {
  const { t } = useTranslation('games');
  const { sceneScale } = useSceneLayout();
  const size = Math.max(MIN_STONE_SIZE, STONE_SIZE * sceneScale);
  const stoneSize = { width: size, height: size };
  const positions = isCrossed
    ? STONE_POSITIONS.slice(0, route.length)
    : STONE_POSITIONS;
  const traveller = (
    <Art name="woman_student_medium_skin_tone" size={sizes.touchTarget} />
  );

  return (
    <GradientPanel
      stops={gamePalettes['route-builder'].panel}
      style={styles.river}
    >
      <SceneBackdrop>
        <Path
          d="M0 0h13q4 25 3 50t-2 50H0zM100 0H87q-2 25-3 50t2 50h14z"
          fill={sceneColors.riverBank}
          stroke={sceneColors.wood}
          strokeWidth={4}
          vectorEffect="non-scaling-stroke"
        />
        <Path
          d="M38 10q3-3 6 0t6 0M66 16q3-3 6 0t6 0M22 84q3-3 6 0t6 0M52 93q3-3 6 0t6 0"
          fill="none"
          stroke={colors.white}
          strokeWidth={2}
          vectorEffect="non-scaling-stroke"
          opacity={0.35}
        />
      </SceneBackdrop>
      <View style={styles.bank}>
        {isCrossed ? <Art name="school" size={sizes.touchTarget} /> : traveller}
        <ThemedText
          variant="captionStrong"
          color={colors.textOnAccent}
          maxFontSizeMultiplier={1}
        >
          {t('routeBuilder.start')}
        </ThemedText>
      </View>
      {positions.map((position, index) => {
        const step = route[index];
        return (
          <View key={index} aria-hidden style={styles.lane}>
            <View style={{ flexGrow: position }} />
            {step ? (
              <PopIn
                key={`${step.id}-${isCrossed}`}
                delayMs={isCrossed ? index * HOP_DELAY_MS : 0}
                initialScale={1.8}
                style={[
                  styles.stone,
                  stoneSize,
                  isCrossed && styles.crossedStone,
                ]}
              >
                <Art name={step.art} size={size * 0.68} />
              </PopIn>
            ) : (
              <View style={[styles.stone, stoneSize, styles.emptyStone]}>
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
        {isCrossed ? (
          <PopIn delayMs={route.length * HOP_DELAY_MS}>{traveller}</PopIn>
        ) : (
          <Art name="triangular_flag" size={sizes.artSmall} />
        )}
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
    padding: 0,
  },
  bank: { width: '16%', alignItems: 'center', justifyContent: 'center' },
  lane: { flex: 1, alignItems: 'center' },
  stone: {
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
