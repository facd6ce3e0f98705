import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { colors, sizes, spacing } from '../../theme/tokens';
import {
  type SortColumn,
  type StudentSort,
  toggleSort,
} from '../../utils/teacher/sortStudents';
import { SpringPressable } from '../common/SpringPressable';
import { ThemedText } from '../common/ThemedText';

interface SortHeaderProps {
  column: SortColumn;
  sort: StudentSort;
  onSort: (sort: StudentSort) => void;
  style: StyleProp<ViewStyle>;
}

export function SortHeader({
  column,
  sort,
  onSort,
  style,
}: SortHeaderProps): ReactElement {
  const { t } = useTranslation('teacher');
  const label = t(`table.${column}`);
  const isSorted = sort.column === column;
  const DirectionIcon = sort.isDescending ? ChevronDown : ChevronUp;
  const sortedKey = sort.isDescending ? 'table.descending' : 'table.ascending';
  return (
    <SpringPressable
      aria-label={t(isSorted ? sortedKey : 'table.sortBy', { label })}
      onPress={() => onSort(toggleSort(sort, column))}
      style={[styles.header, style]}
    >
      <ThemedText
        variant="captionStrong"
        maxFontSizeMultiplier={1.1}
        color={isSorted ? colors.primary : colors.textMuted}
      >
        {label}
      </ThemedText>
      {isSorted && (
        <DirectionIcon
          color={colors.primary}
          size={spacing.md}
          strokeWidth={3}
        />
      )}
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
  },
});
