import type { ReactElement, ReactNode } from 'react';
import { colors } from '../../theme/tokens';
import { ThemedText } from './ThemedText';

export function Footnote({ children }: { children: ReactNode }): ReactElement {
  return (
    <ThemedText variant="caption" color={colors.textMuted}>
      {children}
    </ThemedText>
  );
}
