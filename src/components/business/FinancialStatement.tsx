import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../theme/tokens';
import { Card } from '../common/Card';
import { ThemedText } from '../common/ThemedText';
import { formatSignedPounds } from './formatBusiness';

export interface StatementLine {
  label: string;
  amount: number;
  isTotal?: boolean;
}

/** A sheet of accounts. A line of zero is left out, unless it is the first or a total. */
export function FinancialStatement({
  title,
  lines,
}: {
  title: string;
  lines: StatementLine[];
}): ReactElement {
  return (
    <Card isPaper style={styles.sheet}>
      <ThemedText
        role="heading"
        variant="subheading"
        color={colors.textOnAccent}
      >
        {title}
      </ThemedText>
      {lines
        .filter(
          (line, index) => index === 0 || line.isTotal || line.amount !== 0,
        )
        .map(({ label, amount, isTotal }) => (
          <View
            key={label}
            accessible
            style={[styles.line, isTotal && styles.totalLine]}
          >
            <ThemedText
              variant={isTotal ? 'bodyStrong' : 'body'}
              color={colors.textOnAccent}
              style={styles.label}
            >
              {label}
            </ThemedText>
            <ThemedText
              variant={isTotal ? 'bodyStrong' : 'body'}
              color={colors.textOnAccent}
            >
              {formatSignedPounds(amount)}
            </ThemedText>
          </View>
        ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  sheet: { gap: spacing.xs },
  line: { flexDirection: 'row', gap: spacing.sm },
  totalLine: {
    paddingTop: spacing.xs,
    borderTopWidth: 2,
    borderColor: colors.paperLine,
  },
  label: { flex: 1 },
});
