import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { colors, sizes, spacing } from '../../theme/tokens';
import type { ArtReference } from './Art';
import { ArtTile } from './ArtTile';
import { Card } from './Card';
import { ThemedText } from './ThemedText';

interface RowCardProps {
  title: string;
  subtitle?: string;
  art?: ArtReference;
  accentColor?: string;
  /** Replaces the art tile. */
  leading?: ReactNode;
  /** Replaces the chevron. */
  trailing?: ReactNode;
  /** Drawn under the subtitle. */
  children?: ReactNode;
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
}

export function RowCard({
  title,
  subtitle,
  art,
  accentColor,
  leading,
  trailing,
  children,
  onPress,
  style,
}: RowCardProps): ReactElement {
  return (
    <Card onPress={onPress} style={[styles.card, style]}>
      {leading ??
        (art !== undefined && <ArtTile name={art} color={accentColor} />)}
      <View style={styles.text}>
        <ThemedText variant="subheading">{title}</ThemedText>
        {subtitle !== undefined && (
          <ThemedText variant="caption" color={colors.textMuted}>
            {subtitle}
          </ThemedText>
        )}
        {children}
      </View>
      {trailing ??
        (onPress && (
          <ChevronRight color={colors.textMuted} size={sizes.icon} />
        ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
  },
  text: { flex: 1, gap: 2 },
});
