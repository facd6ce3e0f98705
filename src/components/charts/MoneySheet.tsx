import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { colors, spacing } from '../../theme/tokens';
import { Card } from '../common/Card';
import { ThemedText } from '../common/ThemedText';
import { Row } from '../layout/Row';

interface MoneyLine {
  label: string;
  amount: number;
}

interface MoneySheetProps {
  title: string;
  lines: MoneyLine[];
  total: MoneyLine;
  formatAmount: (amount: number) => string;
  note?: string;
}

/** A paper payslip, statement or receipt. */
export function MoneySheet({
  title,
  lines,
  total,
  formatAmount,
  note,
}: MoneySheetProps): ReactElement {
  return (
    <Card isPaper style={styles.sheet}>
      <ThemedText
        role="heading"
        variant="subheading"
        color={colors.textOnAccent}
      >
        {title}
      </ThemedText>
      {[...lines, total].map(line => (
        <Row key={line.label} accessible style={line === total && styles.total}>
          <ThemedText
            variant={line === total ? 'bodyStrong' : 'body'}
            color={colors.textOnAccent}
            style={styles.label}
          >
            {line.label}
          </ThemedText>
          <ThemedText
            variant="bodyStrong"
            color={
              line.amount < 0 ? colors.errorOnPaper : colors.successOnPaper
            }
          >
            {formatAmount(line.amount)}
          </ThemedText>
        </Row>
      ))}
      {note !== undefined && (
        <ThemedText variant="caption" color={colors.textMutedOnPaper}>
          {note}
        </ThemedText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  sheet: { gap: spacing.xs },
  label: { flex: 1 },
  total: {
    paddingTop: spacing.xs,
    borderTopWidth: 2,
    borderColor: colors.paperLine,
  },
});
