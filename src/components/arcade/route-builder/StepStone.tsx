import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { RouteStep } from '../../../api/generated/arcadeApi';
import { sceneColors } from '../../../theme/arcadePalette';
import {
  applyOpacity,
  colors,
  radii,
  sizes,
  spacing,
} from '../../../theme/tokens';
import { Art } from '../../common/Art';
import { SpringPressable } from '../../common/SpringPressable';
import { ThemedText } from '../../common/ThemedText';

interface StepStoneProps {
  step: RouteStep;
  /** The step's index in the route, or -1 when it is not laid. */
  routeIndex: number;
  onPress: () => void;
}

export function StepStone({
  step,
  routeIndex,
  onPress,
}: StepStoneProps): ReactElement {
  const isLaid = routeIndex >= 0;
  return (
    <SpringPressable
      role="checkbox"
      aria-checked={isLaid}
      onPress={onPress}
      style={[styles.stone, isLaid && styles.laid]}
    >
      {isLaid ? (
        <ThemedText
          variant="heading"
          color={colors.textOnAccent}
          align="center"
          style={styles.number}
        >
          {routeIndex + 1}
        </ThemedText>
      ) : (
        <Art name={step.art} size={sizes.artSmall} />
      )}
      <ThemedText
        variant="captionStrong"
        color={colors.textOnAccent}
        maxFontSizeMultiplier={1.3}
        style={styles.label}
      >
        {step.label}
      </ThemedText>
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  stone: {
    flexGrow: 1,
    minHeight: sizes.touchTarget + spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    padding: spacing.xs,
    borderRadius: radii.control,
    borderBottomWidth: 3,
    borderColor: applyOpacity(colors.tabBar, 0.3),
    backgroundColor: sceneColors.stone,
  },
  laid: { backgroundColor: colors.primary },
  number: { minWidth: sizes.artSmall },
  label: { flex: 1 },
});
