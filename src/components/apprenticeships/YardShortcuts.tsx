import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { ArtName } from '../../theme/art.generated';
import { sizes, spacing } from '../../theme/tokens';
import { Art } from '../common/Art';
import { Card } from '../common/Card';
import { ThemedText } from '../common/ThemedText';
import { Row } from '../layout/Row';

const SHORTCUTS = [
  {
    screen: 'ApprenticeshipGuide',
    labelKey: 'browser.guide',
    art: 'light_bulb' satisfies ArtName,
  },
  {
    screen: 'ApprenticeshipTracker',
    labelKey: 'browser.tracker',
    art: 'clipboard' satisfies ArtName,
  },
] as const;

export function YardShortcuts(): ReactElement {
  const { t } = useTranslation('apprenticeships');
  const navigation = useNavigation();
  return (
    <Row gap={spacing.md} style={styles.row}>
      {SHORTCUTS.map(({ screen, labelKey, art }) => (
        <Card
          key={screen}
          onPress={() => navigation.navigate(screen)}
          style={styles.card}
        >
          <Art name={art} size={sizes.artSmall} />
          <ThemedText variant="subheading" style={styles.label}>
            {t(labelKey)}
          </ThemedText>
        </Card>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'stretch' },
  card: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.md,
  },
  label: { flex: 1 },
});
