import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { CeoMeters } from '../../../api/generated/arcadeApi';
import { MAX_METER, METER_NAMES } from '../../../games/sixty-second-ceo/rules';
import { colors, sizes } from '../../../theme/tokens';
import { Art } from '../../common/Art';
import { ProgressBar } from '../../common/ProgressBar';
import { ThemedText } from '../../common/ThemedText';
import { Row } from '../../layout/Row';
import { KeyRow } from '../KeyRow';
import { METER_APPEARANCE } from './meterAppearance';

const LOW_METER = 20;

export function MeterBoard({ meters }: { meters: CeoMeters }): ReactElement {
  const { t } = useTranslation('games');
  return (
    <KeyRow>
      {METER_NAMES.map(name => {
        const isLow = meters[name] <= LOW_METER;
        const label = t(`ceo.meters.${name}`);
        return (
          <View key={name} style={styles.meter}>
            <Row gap={2}>
              <Art name={METER_APPEARANCE[name].art} size={sizes.artSmall} />
              <ThemedText
                variant="subheading"
                color={isLow ? colors.error : colors.text}
                maxFontSizeMultiplier={1.2}
              >
                {meters[name]}
              </ThemedText>
            </Row>
            <ProgressBar
              fraction={meters[name] / MAX_METER}
              label={label}
              color={isLow ? colors.error : METER_APPEARANCE[name].color}
              style={styles.bar}
            />
            <ThemedText
              aria-hidden
              variant="caption"
              color={colors.textMuted}
              maxFontSizeMultiplier={1}
            >
              {label}
            </ThemedText>
          </View>
        );
      })}
    </KeyRow>
  );
}

const styles = StyleSheet.create({
  meter: { alignItems: 'center', gap: 2 },
  bar: { alignSelf: 'stretch' },
});
