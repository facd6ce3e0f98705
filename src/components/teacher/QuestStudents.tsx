import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { ClassQuestReport } from '../../api/generated/classQuestsApi';
import { colors } from '../../theme/tokens';
import { Card } from '../common/Card';
import { PlayerAvatar } from '../common/PlayerAvatar';
import { ThemedText } from '../common/ThemedText';
import { Grid } from '../layout/Grid';
import { Row } from '../layout/Row';
import { Section } from '../layout/Section';
import { StatTiles } from './StatTiles';

/** Groups the class by how far each student is through the quest. */
export function QuestStudents({
  report,
}: {
  report: ClassQuestReport;
}): ReactElement {
  const { t } = useTranslation('teacher');
  const { students, targetCount } = report;
  const groups = [
    {
      label: t('table.notStarted'),
      color: colors.warning,
      members: students.filter(({ progress }) => progress === 0),
    },
    {
      label: t('quests.inProgress'),
      color: colors.blue,
      members: students.filter(
        ({ progress }) => progress > 0 && progress < targetCount,
      ),
    },
    {
      label: t('quests.finished'),
      color: colors.success,
      members: students.filter(({ progress }) => progress === targetCount),
    },
  ];

  return (
    <>
      <StatTiles
        stats={groups.map(({ label, color, members }) => ({
          label,
          color,
          value: members.length,
        }))}
      />
      {groups
        .filter(({ members }) => members.length > 0)
        .map(({ label, color, members }) => (
          <Section key={label} title={label}>
            <Card>
              <Grid columnCount={1}>
                {members.map(({ id, avatar, name, progress }) => (
                  <Row key={id}>
                    <PlayerAvatar avatar={avatar} size={32} />
                    <ThemedText style={styles.name}>{name}</ThemedText>
                    <ThemedText variant="captionStrong" color={color}>
                      {`${progress} / ${targetCount}`}
                    </ThemedText>
                  </Row>
                ))}
              </Grid>
            </Card>
          </Section>
        ))}
    </>
  );
}

const styles = StyleSheet.create({
  name: { flex: 1 },
});
