import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { woodPalette } from '../../theme/dormPalette';
import { colors, sizes, spacing } from '../../theme/tokens';
import { Art } from '../common/Art';
import { PopIn } from '../common/PopIn';
import { SpringPressable } from '../common/SpringPressable';

interface PinnedPaperProps {
  color?: string;
  rotationDegrees: number;
  onPress: () => void;
  children: ReactNode;
}

/** A tilted piece of paper that hangs from a pin. */
export function PinnedPaper({
  color = colors.paper,
  rotationDegrees,
  onPress,
  children,
}: PinnedPaperProps): ReactElement {
  return (
    <PopIn>
      <SpringPressable onPress={onPress}>
        <View
          style={[
            styles.paper,
            {
              backgroundColor: color,
              transform: [{ rotate: `${rotationDegrees}deg` }],
            },
          ]}
        >
          {children}
          <Art name="pushpin" size={sizes.artSmall} style={styles.pin} />
        </View>
      </SpringPressable>
    </PopIn>
  );
}

const styles = StyleSheet.create({
  paper: {
    minHeight: sizes.artLarge,
    justifyContent: 'center',
    gap: 2,
    padding: spacing.sm + 2,
    paddingTop: spacing.lg,
    borderRadius: spacing.xs,
    boxShadow: `0 3px 6px ${woodPalette.shadow}`,
  },
  pin: { position: 'absolute', top: -spacing.lg, left: '46%' },
});
