import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, sizes, spacing, type TextVariant } from '../../theme/tokens';
import { Art, type ArtReference } from '../common/Art';
import { ProgressBar } from '../common/ProgressBar';
import { ThemedText } from '../common/ThemedText';
import { Row } from '../layout/Row';

interface Meter {
  art: ArtReference;
  label: string;
  valueText: string;
  /** From 0 to 1. */
  fraction: number;
  color: string;
  /** Draws the value and the bar in the error colour. */
  isLow?: boolean;
}

const MAX_FULL_SIZE_LENGTH = 6;

function getValueVariant(valueText: string, isLarge: boolean): TextVariant {
  if (isLarge) {
    return 'heading';
  }
  return valueText.length > MAX_FULL_SIZE_LENGTH
    ? 'captionStrong'
    : 'subheading';
}

interface MeterRowProps {
  meters: Meter[];
  isLarge?: boolean;
}

/** Up to four live values side by side, each with its picture, bar and label. */
export function MeterRow({
  meters,
  isLarge = false,
}: MeterRowProps): ReactElement {
  return (
    <Row gap={isLarge ? spacing.lg : spacing.sm} style={styles.row}>
      {meters.map(
        ({ art, label, valueText, fraction, color, isLow }, index) => (
          <View
            key={index}
            accessible
            role="img"
            aria-label={`${label}: ${valueText}`}
            style={styles.meter}
          >
            <Row gap={spacing.xs}>
              <Art name={art} size={isLarge ? spacing.xxl : sizes.icon} />
              <ThemedText
                variant={getValueVariant(valueText, isLarge)}
                color={isLow ? colors.error : colors.text}
                maxFontSizeMultiplier={1.1}
                numberOfLines={1}
                adjustsFontSizeToFit
                style={styles.value}
              >
                {valueText}
              </ThemedText>
            </Row>
            <View aria-hidden style={styles.bar}>
              <ProgressBar
                fraction={fraction}
                label={label}
                color={isLow ? colors.error : color}
              />
            </View>
            <ThemedText
              variant="caption"
              align="center"
              maxFontSizeMultiplier={meters.length > 3 ? 1.2 : 1.5}
            >
              {label}
            </ThemedText>
          </View>
        ),
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignSelf: 'stretch', alignItems: 'flex-start' },
  meter: { flex: 1, alignItems: 'center', gap: 2 },
  value: { flexShrink: 1 },
  bar: { alignSelf: 'stretch' },
});
