import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { CareerProfile } from '../../api/generated/careersApi';
import { colors, radii, spacing } from '../../theme/tokens';
import { Card } from '../common/Card';
import { ThemedText } from '../common/ThemedText';

export function DayTimeline({ day }: Pick<CareerProfile, 'day'>): ReactElement {
  return (
    <Card style={styles.card}>
      {day.map(({ time, text }, index) => {
        const isLast = index === day.length - 1;
        return (
          <View key={time} accessible style={styles.entry}>
            <View style={styles.rail}>
              <ThemedText variant="subheading" color={colors.blue}>
                {time}
              </ThemedText>
              {!isLast && <View style={styles.line} />}
            </View>
            <ThemedText style={[styles.text, !isLast && styles.spacedText]}>
              {text}
            </ThemedText>
          </View>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0 },
  entry: { flexDirection: 'row', gap: spacing.md },
  rail: { minWidth: 48, alignItems: 'center' },
  line: {
    flex: 1,
    width: 2,
    marginVertical: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
  text: { flex: 1 },
  spacedText: { paddingBottom: spacing.lg },
});
