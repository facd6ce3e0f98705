import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { StudentActivity } from '../../api/generated/classesApi';
import { colors, sizes, spacing } from '../../theme/tokens';
import { formatShortDate } from '../../utils/format';
import { Art } from '../common/Art';
import { ThemedText } from '../common/ThemedText';
import { StateMessage } from '../feedback/StateMessage';
import { Row } from '../layout/Row';
import { SettingsGroup } from '../settings/SettingsGroup';

export function StudentActivities({
  activities,
}: {
  activities: StudentActivity[];
}): ReactElement {
  const { t } = useTranslation('teacher');
  if (activities.length === 0) {
    return (
      <StateMessage
        art="seedling"
        title={t('table.notStarted')}
        message={t('record.noActivities')}
      />
    );
  }
  return (
    <SettingsGroup title={t('record.recent')}>
      {activities.map(
        ({ id, art, title, category, occurredOn, gatsbyBenchmarks }) => (
          <Row key={id} gap={spacing.md}>
            <Art name={art} size={sizes.artSmall} />
            <View style={styles.text}>
              <ThemedText variant="bodyStrong">{title}</ThemedText>
              <ThemedText variant="caption" color={colors.textMuted}>
                {`${category} · ${t('gatsby', { benchmarks: gatsbyBenchmarks.join(', ') })}`}
              </ThemedText>
            </View>
            <ThemedText variant="caption" color={colors.textMuted}>
              {formatShortDate(occurredOn)}
            </ThemedText>
          </Row>
        ),
      )}
    </SettingsGroup>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1 },
});
