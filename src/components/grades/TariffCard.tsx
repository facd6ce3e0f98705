import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ScoredGrade } from '../../api/generated/gradesApi';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useQueuedWrites } from '../../hooks/useWrite';
import { selectIsOffline } from '../../store/connectionSlice';
import { useAppSelector } from '../../store/hooks';
import { saveGradesWrite } from '../../store/writes/gradesWrites';
import { colors, spacing } from '../../theme/tokens';
import { Art } from '../common/Art';
import { Card } from '../common/Card';
import { ThemedText } from '../common/ThemedText';
import { Row } from '../layout/Row';
import { TariffBar } from './TariffBar';

interface TariffCardProps {
  grades: ScoredGrade[];
  tariffPoints: number;
  source: string;
}

export function TariffCard({
  grades,
  tariffPoints,
  source,
}: TariffCardProps): ReactElement {
  const { t } = useTranslation('grades');
  const isPending = useQueuedWrites(saveGradesWrite).length > 0;
  const pendingKey = useAppSelector(selectIsOffline)
    ? 'totalOffline'
    : 'totalPending';
  useAnnouncement(isPending ? undefined : `${tariffPoints} ${t('totalLabel')}`);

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
            {t(isPending ? pendingKey : 'totalLabel')}
          </ThemedText>
        </View>
      </Row>
      <TariffBar grades={grades} tariffPoints={tariffPoints} />
      <ThemedText variant="caption" color={colors.textMuted}>
        {t('totalHint', { source })}
      </ThemedText>
    </Card>
  );
}

const styles = StyleSheet.create({
  total: { flex: 1 },
});
