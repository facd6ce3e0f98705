import ChevronRight from 'lucide-react-native/icons/chevron-right';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ClassSummary } from '../../api/generated/classesApi';
import { colors, sizes, spacing } from '../../theme/tokens';
import { RingGauge } from '../charts/RingGauge';
import { Card } from '../common/Card';
import { Tag } from '../common/Tag';
import { ThemedText } from '../common/ThemedText';
import { Row } from '../layout/Row';

interface ClassCardProps {
  summary: ClassSummary;
  onPress: () => void;
}

export function ClassCard({ summary, onPress }: ClassCardProps): ReactElement {
  const { t } = useTranslation('teacher');
  const {
    name,
    code,
    studentCount,
    activeStudentCount,
    unconfirmedStudentCount,
  } = summary;
  return (
    <Card onPress={onPress} style={styles.card}>
      <Row gap={spacing.md}>
        <RingGauge
          fraction={studentCount > 0 ? activeStudentCount / studentCount : 0}
          color={colors.success}
          size={60}
        >
          <ThemedText
            aria-hidden
            variant="subheading"
            maxFontSizeMultiplier={1.2}
          >
            {activeStudentCount}
          </ThemedText>
        </RingGauge>
        <View style={styles.text}>
          <ThemedText variant="heading">{name}</ThemedText>
          <ThemedText variant="caption" color={colors.textMuted}>
            {studentCount === 0
              ? t('dashboard.noStudents')
              : t('dashboard.activeCount', {
                  activeStudentCount,
                  count: studentCount,
                })}
          </ThemedText>
        </View>
        <ChevronRight color={colors.textMuted} size={sizes.icon} />
      </Row>
      <Row isWrapping>
        <Tag label={t('code.tag', { code })} />
        {unconfirmedStudentCount > 0 && (
          <Tag
            label={t('dashboard.toConfirm', { count: unconfirmedStudentCount })}
            icon={UserPlus}
            color={colors.primary}
            isSolid
          />
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: spacing.md },
  text: { flex: 1 },
});
