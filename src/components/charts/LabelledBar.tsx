import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../theme/tokens';
import { Art, type ArtReference } from '../common/Art';
import { ProgressBar } from '../common/ProgressBar';
import { ThemedText } from '../common/ThemedText';
import { Row } from '../layout/Row';

interface LabelledBarProps {
  label: string;
  valueText: string;
  /** From 0 to 1. */
  fraction: number;
  color: string;
  art?: ArtReference;
}

export function LabelledBar({
  label,
  valueText,
  fraction,
  color,
  art,
}: LabelledBarProps): ReactElement {
  return (
    <Row>
      {art !== undefined && <Art name={art} size={sizes.artSmall} />}
      <View style={styles.bar}>
        <Row isWrapping gap={0}>
          <ThemedText variant="caption" style={styles.label}>
            {label}
          </ThemedText>
          <ThemedText variant="captionStrong">{valueText}</ThemedText>
        </Row>
        <ProgressBar
          fraction={fraction}
          label={label}
          color={color}
          height={spacing.sm}
        />
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { flex: 1, gap: 2 },
  label: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: '50%',
    paddingRight: spacing.sm,
  },
});
