import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../theme/tokens';
import { Art, type ArtReference } from '../common/Art';
import { Card } from '../common/Card';
import { ThemedText } from '../common/ThemedText';

export interface Fact {
  art: ArtReference;
  title: string;
  text: string;
}

/** A card of short illustrated statements. */
export function FactList({ facts }: { facts: Fact[] }): ReactElement {
  return (
    <Card style={styles.card}>
      {facts.map(({ art, title, text }) => (
        <View key={title} accessible style={styles.fact}>
          <Art name={art} size={36} />
          <View style={styles.text}>
            <ThemedText variant="bodyStrong">{title}</ThemedText>
            <ThemedText color={colors.textMuted}>{text}</ThemedText>
          </View>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  fact: { flexDirection: 'row', gap: spacing.md },
  text: { flex: 1 },
});
