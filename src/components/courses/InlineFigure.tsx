import type { ReactElement } from 'react';
import { colors } from '../../theme/tokens';
import { ThemedText } from '../common/ThemedText';

interface InlineFigureProps {
  value: string;
  unit: string;
}

export function InlineFigure({ value, unit }: InlineFigureProps): ReactElement {
  return (
    <ThemedText variant="caption" color={colors.textMuted}>
      <ThemedText variant="subheading">{value}</ThemedText> {unit}
    </ThemedText>
  );
}
