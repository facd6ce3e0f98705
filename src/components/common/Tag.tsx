import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import {
  applyOpacity,
  colors,
  radii,
  sizes,
  spacing,
} from '../../theme/tokens';
import { Art, type ArtReference } from './Art';
import { ThemedText } from './ThemedText';

interface TagProps {
  label: string;
  color?: string;
  icon?: LucideIcon;
  art?: ArtReference;
  isSolid?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A label that is not pressable. */
export function Tag({
  label,
  color = colors.lilac,
  icon: Icon,
  art,
  isSolid = false,
  style,
}: TagProps): ReactElement {
  const textColor = isSolid ? colors.textOnAccent : color;
  return (
    <View
      style={[
        styles.tag,
        { backgroundColor: isSolid ? color : applyOpacity(color, 0.1) },
        style,
      ]}
    >
      {Icon && (
        <Icon color={textColor} size={sizes.iconSmall} strokeWidth={2.4} />
      )}
      {art !== undefined && <Art name={art} size={sizes.icon} />}
      <ThemedText
        maxFontSizeMultiplier={1.4}
        variant="captionStrong"
        color={textColor}
        style={styles.label}
      >
        {label}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md - 2,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
  },
  label: { flexShrink: 1 },
});
