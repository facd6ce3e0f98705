import type { ReactElement } from 'react';
import { Text, type TextProps, type TextStyle } from 'react-native';
import { colors, type TextVariant, typography } from '../../theme/tokens';

const MAX_BODY_FONT_SCALE = 2;
/** Headings scale less, so that a long word still fits on one line. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  display: 1.4,
  title: 1.4,
  heading: 1.4,
  subheading: 1.6,
};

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
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? MAX_BODY_FONT_SCALE}
      {...textProps}
      style={[typography[variant], { color, textAlign: align }, style]}
    />
  );
}
