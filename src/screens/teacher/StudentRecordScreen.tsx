import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { classesApi } from '../../api/generated/classesApi';
import { PlayerAvatar } from '../../components/common/PlayerAvatar';
import { SegmentedTabs } from '../../components/common/SegmentedTabs';
import { ThemedText } from '../../components/common/ThemedText';
import { QueryContent } from '../../components/feedback/QueryContent';
import { Skeleton } from '../../components/feedback/Skeleton';
import { Row } from '../../components/layout/Row';
import { Screen } from '../../components/layout/Screen';
import { StatTiles } from '../../components/teacher/StatTiles';
import { StudentActions } from '../../components/teacher/StudentActions';
import { StudentActivities } from '../../components/teacher/StudentActivities';
import { StudentSkills } from '../../components/teacher/StudentSkills';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import type { ScreenProps } from '../../navigation/types';
import { colors, spacing, typography } from '../../theme/tokens';

const TAB_NAMES = ['activity', 'skills', 'manage'] as const;

export function StudentRecordScreen({
  route,
}: ScreenProps<'StudentRecord'>): ReactElement {
  const { t } = useTranslation('teacher');
  const query = useLiveQuery(
    classesApi.endpoints.getStudentRecord,
    route.params,
  );
  const [tab, setTab] = useState<(typeof TAB_NAMES)[number]>('activity');

  return (
    <Screen title={t('record.title')} backdrop="sky">
      <QueryContent
        query={query}
        offlineMessage={t('offline')}
        skeleton={<Skeleton blockHeights={[80, 80, 280]} />}
      >
        {student => (
          <>
            <Row gap={spacing.md}>
              <PlayerAvatar avatar={student.avatar} size={72} />
              <View style={styles.identity}>
                <ThemedText
                  role="heading"
                  variant="heading"
                  style={styles.name}
                >
                  {student.name}
                </ThemedText>
                <ThemedText variant="caption" color={colors.textMuted}>
                  {t('record.names', {
                    signInName: student.signInName,
                    displayName: student.displayName,
                  })}
                </ThemedText>
              </View>
            </Row>
            <StatTiles
              stats={[
                {
                  label: t('table.level'),
                  value: student.level,
                  color: colors.success,
                },
                {
                  label: t('table.activityCount'),
                  value: student.activityCount,
                  color: colors.blue,
                },
                {
                  label: t('record.weekXp'),
                  value: student.weekXp,
                  color: colors.primary,
                },
              ]}
            />
            <SegmentedTabs
              tabs={TAB_NAMES.map(value => ({
                value,
                label: t(`tabs.${value}`),
              }))}
              value={tab}
              onChange={setTab}
            />
            {tab === 'activity' && (
              <StudentActivities activities={student.recentActivities} />
            )}
            {tab === 'skills' && <StudentSkills student={student} />}
            {tab === 'manage' && <StudentActions student={student} />}
          </>
        )}
      </QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { flex: 1 },
  name: { fontFamily: typography.bodyStrong.fontFamily },
});
