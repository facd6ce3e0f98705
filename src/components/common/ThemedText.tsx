import type { ReactElement } from 'react';
import { Text, type TextProps, type TextStyle } from 'react-native';
import { colors, type TextVariant, typography } from '../../theme/tokens';

const LARGE_VARIANTS: readonly TextVariant[] = ['display', 'title', 'heading'];

interface ThemedTextProps extends TextProps {
  variant?: TextVariant;
  color?: string;
  align?: TextStyle['textAlign'];
}

export function ThemedText({
  variant = 'body',
  color = colors.text,
  align,
  style,
  ...textProps
}: ThemedTextProps): ReactElement {
  return (
    <Text
      maxFontSizeMultiplier={LARGE_VARIANTS.includes(variant) ? 1.4 : 2}
      {...textProps}
      style={[typography[variant], { color, textAlign: align }, style]}
    />
  );
}
