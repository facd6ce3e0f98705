import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../../theme/tokens';
import { ThemedText } from '../common/ThemedText';
import { Row } from '../layout/Row';

interface CodeTilesProps {
  code: string;
  width: number;
}

/** Draws each character of `code` on a tile, as large as `width` allows. */
export function CodeTiles({ code, width }: CodeTilesProps): ReactElement {
  const { t } = useTranslation('teacher');
  const characters = [...code];
  const tileWidth = width / characters.length;
  const textSize = { fontSize: tileWidth * 0.78, lineHeight: tileWidth * 1.3 };
  return (
    <Row
      accessible
      role="img"
      aria-label={t('code.tag', { code: characters.join(' ') })}
      gap={spacing.xs + 2}
      style={{ width }}
    >
      {characters.map((character, index) => (
        <View key={index} style={styles.tile}>
          <ThemedText
            variant="bodyStrong"
            align="center"
            color={colors.textOnAccent}
            allowFontScaling={false}
            style={textSize}
          >
            {character}
          </ThemedText>
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    borderRadius: radii.control,
    borderBottomWidth: sizes.buttonEdge,
    borderBottomColor: colors.lilac,
    backgroundColor: colors.paper,
  },
});
