import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { StudentProgress } from '../../api/generated/classesApi';
import {
  ALL_COLUMNS,
  useProgressColumns,
  type ValueColumn,
} from '../../hooks/teacher/useProgressColumns';
import { useContentLayout } from '../../hooks/useContentLayout';
import { colors, sizes, spacing } from '../../theme/tokens';
import { formatNumber, formatShortDate } from '../../utils/format';
import { PlayerAvatar } from '../common/PlayerAvatar';
import { SpringPressable } from '../common/SpringPressable';
import { ThemedText } from '../common/ThemedText';
import { Row } from '../layout/Row';
import { TableRow } from './TableRow';

const MIN_WIDTH_WITH_AVATARS = 320;
const MAX_FONT_SCALE = 1.4;

interface ProgressRowProps {
  student: StudentProgress;
  isLast: boolean;
}

export function ProgressRow({
  student,
  isLast,
}: ProgressRowProps): ReactElement {
  const { t } = useTranslation('teacher');
  const navigation = useNavigation();
  const { isTablet, contentWidth } = useContentLayout();
  const { columns, cellStyle } = useProgressColumns();
  const hasStarted = student.activityCount > 0;

  function formatValue(column: ValueColumn): string {
    if (column === 'lastActiveOn') {
      return student.lastActiveOn
        ? formatShortDate(student.lastActiveOn)
        : t('table.never');
    }
    return formatNumber(student[column]);
  }

  const spokenValues = ALL_COLUMNS.map(
    column => `${t(`table.${column}`)} ${formatValue(column)}`,
  );
  return (
    <TableRow isLast={isLast}>
      <SpringPressable
        aria-label={[student.name, ...spokenValues].join(', ')}
        onPress={() =>
          navigation.navigate('StudentRecord', { studentId: student.id })
        }
        style={styles.row}
      >
        <Row style={styles.name}>
          {contentWidth >= MIN_WIDTH_WITH_AVATARS && (
            <PlayerAvatar avatar={student.avatar} size={36} />
          )}
          <View style={styles.name}>
            <ThemedText
              variant="bodyStrong"
              numberOfLines={2}
              maxFontSizeMultiplier={MAX_FONT_SCALE}
            >
              {student.name}
            </ThemedText>
            {!(hasStarted && isTablet) && (
              <ThemedText
                variant="caption"
                color={hasStarted ? colors.textMuted : colors.warning}
                maxFontSizeMultiplier={MAX_FONT_SCALE}
              >
                {hasStarted
                  ? t('table.activeOn', { date: formatValue('lastActiveOn') })
                  : t('table.notStarted')}
              </ThemedText>
            )}
          </View>
        </Row>
        {columns.map(column => (
          <ThemedText
            key={column}
            align="right"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={cellStyle}
          >
            {formatValue(column)}
          </ThemedText>
        ))}
      </SpringPressable>
    </TableRow>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.xs + 2,
  },
  name: { flex: 1 },
});
