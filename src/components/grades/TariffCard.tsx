import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useQueuedWrites } from '../../hooks/useWrite';
import { saveGradesWrite } from '../../store/writes/gradesWrites';
import { colors, spacing } from '../../theme/tokens';
import { Art } from '../common/Art';
import { Card } from '../common/Card';
import { ThemedText } from '../common/ThemedText';
import { Row } from '../layout/Row';

interface TariffCardProps {
  tariffPoints: number;
  source: string;
}

export function TariffCard({
  tariffPoints,
  source,
}: TariffCardProps): ReactElement {
  const { t } = useTranslation('grades');
  const isPending = useQueuedWrites(saveGradesWrite).length > 0;

  return (
    <Card outlineColor={colors.violet}>
      <Row gap={spacing.lg}>
        <Art name="graduation_cap" size={72} />
        <View accessible style={styles.total}>
          <ThemedText
            variant="display"
            color={isPending ? colors.textMuted : colors.primary}
          >
            {tariffPoints}
          </ThemedText>
          <ThemedText variant="bodyStrong">
            {t(isPending ? 'totalPending' : 'totalLabel')}
          </ThemedText>
        </View>
      </Row>
      <ThemedText variant="caption" color={colors.textMuted}>
        {t('totalHint', { source })}
      </ThemedText>
    </Card>
  );
}

const styles = StyleSheet.create({
  total: { flex: 1 },
});
