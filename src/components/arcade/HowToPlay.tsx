import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { GameId } from '../../games/gameCatalogue';
import { gamePalettes } from '../../theme/arcadePalette';
import { colors, radii, sizes, spacing } from '../../theme/tokens';
import { ThemedText } from '../common/ThemedText';
import { Row } from '../layout/Row';
import { Section } from '../layout/Section';

const STEP_KEYS = ['step1', 'step2', 'step3'] as const;

export function HowToPlay({ gameId }: { gameId: GameId }): ReactElement {
  const { t } = useTranslation('arcade');
  return (
    <Section title={t('howToPlay')}>
      {STEP_KEYS.map((stepKey, index) => (
        <Row key={stepKey} gap={spacing.md}>
          <View
            style={[
              styles.number,
              { backgroundColor: gamePalettes[gameId].accent },
            ]}
          >
            <ThemedText
              variant="subheading"
              color={colors.textOnAccent}
              maxFontSizeMultiplier={1}
            >
              {index + 1}
            </ThemedText>
          </View>
          <ThemedText style={styles.text}>
            {t(`games.${gameId}.${stepKey}`)}
          </ThemedText>
        </Row>
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({
  number: {
    width: sizes.artSmall,
    height: sizes.artSmall,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  text: { flex: 1 },
});
