import Plus from 'lucide-react-native/icons/plus';
import Settings from 'lucide-react-native/icons/settings';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { classesApi } from '../../api/generated/classesApi';
import { Button } from '../../components/common/Button';
import { IconButton } from '../../components/common/IconButton';
import { ThemedText } from '../../components/common/ThemedText';
import { QueryContent } from '../../components/feedback/QueryContent';
import { Skeleton } from '../../components/feedback/Skeleton';
import { StateMessage } from '../../components/feedback/StateMessage';
import { Grid } from '../../components/layout/Grid';
import { Row } from '../../components/layout/Row';
import { Screen } from '../../components/layout/Screen';
import { ClassCard } from '../../components/teacher/ClassCard';
import { ClassNameSheet } from '../../components/teacher/ClassNameSheet';
import { WaitingStudents } from '../../components/teacher/WaitingStudents';
import { Island } from '../../components/world/Island';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { usePolling } from '../../hooks/usePolling';
import { useProfile } from '../../hooks/useProfile';
import type { ScreenProps } from '../../navigation/types';
import { colors, spacing } from '../../theme/tokens';

export function TeacherDashboardScreen({
  navigation,
}: ScreenProps<'TeacherDashboard'>): ReactElement {
  const { t } = useTranslation(['teacher', 'settings']);
  const { displayName, school } = useProfile();
  const query = useLiveQuery(
    classesApi.endpoints.getTeacherOverview,
    undefined,
  );
  usePolling(query.refetch);
  const [isCreating, setIsCreating] = useState(false);

  function openClass(classId: string): void {
    navigation.navigate('SchoolClass', { classId });
  }

  return (
    <Screen
      title={t('dashboard.title')}
      leading="none"
      backdrop="sky"
      headerRight={
        <IconButton
          icon={Settings}
          label={t('settings:title')}
          onPress={() => navigation.navigate('Settings')}
        />
      }
      footer={
        query.data && (
          <Button
            label={t('dashboard.newClass')}
            icon={Plus}
            onPress={() => setIsCreating(true)}
          />
        )
      }
    >
      <Row gap={spacing.md}>
        <Island districtId="university" width={104} />
        <View style={styles.school}>
          <ThemedText variant="subheading">{displayName}</ThemedText>
          {school && (
            <>
              <ThemedText color={colors.textMuted}>{school.name}</ThemedText>
              <ThemedText variant="caption" color={colors.textMuted}>
                {t('dashboard.schoolCode', { code: school.code })}
              </ThemedText>
            </>
          )}
        </View>
      </Row>
      <QueryContent
        query={query}
        offlineMessage={t('offline')}
        skeleton={<Skeleton blockHeights={[130, 130]} />}
      >
        {({ classes, unassignedStudents }) => (
          <>
            {classes.length === 0 ? (
              <StateMessage
                pose="hello"
                title={t('dashboard.emptyTitle')}
                message={t('dashboard.emptyMessage')}
              />
            ) : (
              <Grid columnCount={1}>
                {classes.map(summary => (
                  <ClassCard
                    key={summary.id}
                    summary={summary}
                    onPress={() => openClass(summary.id)}
                  />
                ))}
              </Grid>
            )}
            <WaitingStudents students={unassignedStudents} />
          </>
        )}
      </QueryContent>
      <ClassNameSheet
        isOpen={isCreating}
        onClose={() => setIsCreating(false)}
        onSaved={({ id }) => openClass(id)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  school: { flex: 1 },
});
