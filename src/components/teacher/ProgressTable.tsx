import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { StudentProgress } from '../../api/generated/classesApi';
import { useContentLayout } from '../../hooks/useContentLayout';
import { colors, sizes, spacing } from '../../theme/tokens';
import { formatNumber, formatShortDate } from '../../utils/format';
import {
  type SortColumn,
  sortStudents,
  type StudentSort,
} from '../../utils/teacher/sortStudents';
import { Card } from '../common/Card';
import { PlayerAvatar } from '../common/PlayerAvatar';
import { SpringPressable } from '../common/SpringPressable';
import { ThemedText } from '../common/ThemedText';
import { Row } from '../layout/Row';
import { SortHeader } from './SortHeader';

type ValueColumn = Exclude<SortColumn, 'name'>;

const PHONE_COLUMNS: ValueColumn[] = ['activityCount', 'weekXp'];
const TABLET_COLUMNS: ValueColumn[] = [
  'level',
  'activityCount',
  'weekXp',
  'lastActiveOn',
];
const MIN_WIDTH_WITH_AVATARS = 320;

export function ProgressTable({
  students,
}: {
  students: StudentProgress[];
}): ReactElement {
  const { t } = useTranslation('teacher');
  const navigation = useNavigation();
  const { isTablet, contentWidth } = useContentLayout();
  const [sort, setSort] = useState<StudentSort>({
    column: 'name',
    isDescending: false,
  });
  const columns = isTablet ? TABLET_COLUMNS : PHONE_COLUMNS;
  const cellStyle = isTablet ? styles.wideCell : styles.cell;

  function formatValue(student: StudentProgress, column: ValueColumn): string {
    if (column === 'lastActiveOn') {
      return student.lastActiveOn
        ? formatShortDate(student.lastActiveOn)
        : t('table.never');
    }
    return formatNumber(student[column]);
  }

  function describeStudent(student: StudentProgress): string {
    const values = TABLET_COLUMNS.map(
      column => `${t(`table.${column}`)} ${formatValue(student, column)}`,
    );
    return [student.name, ...values].join(', ');
  }

  return (
    <Card style={styles.table}>
      <Row gap={0}>
        <SortHeader
          column="name"
          sort={sort}
          onSort={setSort}
          style={styles.name}
        />
        {columns.map(column => (
          <SortHeader
            key={column}
            column={column}
            sort={sort}
            onSort={setSort}
            style={cellStyle}
          />
        ))}
      </Row>
      {sortStudents(students, sort).map(student => (
        <SpringPressable
          key={student.id}
          aria-label={describeStudent(student)}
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
              <ThemedText variant="bodyStrong" numberOfLines={2}>
                {student.name}
              </ThemedText>
              {student.activityCount === 0 ? (
                <ThemedText variant="caption" color={colors.warning}>
                  {t('table.notStarted')}
                </ThemedText>
              ) : (
                !isTablet && (
                  <ThemedText variant="caption" color={colors.textMuted}>
                    {t('table.activeOn', {
                      date: formatValue(student, 'lastActiveOn'),
                    })}
                  </ThemedText>
                )
              )}
            </View>
          </Row>
          {columns.map(column => (
            <ThemedText
              key={column}
              align="right"
              maxFontSizeMultiplier={1.4}
              style={cellStyle}
            >
              {formatValue(student, column)}
            </ThemedText>
          ))}
        </SpringPressable>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  table: { gap: 0, paddingHorizontal: spacing.md, paddingVertical: spacing.xs },
  row: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.xs + 2,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  name: { flex: 1 },
  cell: { width: 74, justifyContent: 'flex-end' },
  wideCell: { width: 92, justifyContent: 'flex-end' },
});
