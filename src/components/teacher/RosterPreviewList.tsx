import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type {
  RosterPreviewRow,
  RosterRowStatus,
} from '../../api/generated/classesApi';
import { colors } from '../../theme/tokens';
import { formatDate } from '../../utils/format';
import { Tag } from '../common/Tag';
import { ThemedText } from '../common/ThemedText';
import { Row } from '../layout/Row';
import { SettingsGroup } from '../settings/SettingsGroup';

const STATUS_COLORS: Record<RosterRowStatus, string> = {
  new: colors.success,
  unassigned: colors.blue,
  in_class: colors.lilac,
  in_other_class: colors.warning,
  invalid_age: colors.error,
};

export function RosterPreviewList({
  rows,
}: {
  rows: RosterPreviewRow[];
}): ReactElement {
  const { t } = useTranslation('teacher');
  return (
    <SettingsGroup title={t('roster.found', { count: rows.length })}>
      {rows.map((row, index) => (
        <Row key={index} isWrapping>
          <View style={styles.student}>
            <ThemedText variant="bodyStrong">{`${row.firstName} ${row.lastName}`}</ThemedText>
            <ThemedText variant="caption" color={colors.textMuted}>
              {[formatDate(row.birthDate), row.username]
                .filter(Boolean)
                .join(' · ')}
            </ThemedText>
          </View>
          <Tag
            label={t(`roster.statuses.${row.status}`)}
            color={STATUS_COLORS[row.status]}
          />
        </Row>
      ))}
    </SettingsGroup>
  );
}

const styles = StyleSheet.create({
  student: { flexGrow: 1, flexBasis: '55%' },
});
