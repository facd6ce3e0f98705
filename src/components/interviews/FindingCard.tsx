import Check from 'lucide-react-native/icons/check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import Contrast from 'lucide-react-native/icons/contrast';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Finding } from '../../api/generated/interviewsApi';
import { colors, spacing } from '../../theme/tokens';
import { Card } from '../common/Card';
import { Tag } from '../common/Tag';
import { ThemedText } from '../common/ThemedText';
import { Row } from '../layout/Row';

const RATING_APPEARANCES = {
  met: { icon: Check, color: colors.success },
  partial: { icon: Contrast, color: colors.primary },
  missing: { icon: CircleDashed, color: colors.warning },
};

export function FindingCard({ finding }: { finding: Finding }): ReactElement {
  const { t } = useTranslation('interviews');
  const appearance = RATING_APPEARANCES[finding.rating];

  return (
    <Card style={styles.card}>
      <Row>
        <ThemedText variant="subheading" style={styles.label}>
          {finding.label}
        </ThemedText>
        <Tag label={t(`feedback.ratings.${finding.rating}`)} {...appearance} />
      </Row>
      {finding.quote !== null && (
        <ThemedText style={[styles.quote, { borderColor: appearance.color }]}>
          {t('feedback.quote', { quote: finding.quote })}
        </ThemedText>
      )}
      <ThemedText color={colors.textMuted}>{finding.advice}</ThemedText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.md },
  label: { flex: 1 },
  quote: { paddingLeft: spacing.md, borderLeftWidth: 3 },
});
