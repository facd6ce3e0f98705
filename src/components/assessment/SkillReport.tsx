import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { AssessmentReport } from '../../api/generated/assessmentsApi';
import { SKILL_APPEARANCE } from '../../config/skills';
import { colors, spacing } from '../../theme/tokens';
import { LabelledBar } from '../charts/LabelledBar';
import { ScoreRing } from '../charts/ScoreRing';
import { Card } from '../common/Card';
import { ThemedText } from '../common/ThemedText';
import { Row } from '../layout/Row';

export function SkillReport({
  report,
}: {
  report: AssessmentReport;
}): ReactElement {
  const { t } = useTranslation(['interviews', 'common']);
  const strongest = report.skills[0];
  const weakest = report.skills[report.skills.length - 1];
  useAnnouncement(t('report.score', { score: report.score }));

  return (
    <>
      <Row gap={spacing.lg}>
        <ScoreRing isLarge score={report.score} />
        <View style={styles.summary}>
          <ThemedText variant="heading">
            {strongest.score >= 50
              ? t('report.strongest', {
                  skill: t(`common:skills.${strongest.skill}`),
                })
              : t('report.noStrength')}
          </ThemedText>
          <ThemedText color={colors.textMuted}>
            {weakest.score < 100
              ? t('report.weakest', {
                  skill: t(`common:skills.${weakest.skill}`),
                })
              : t('report.noWeakness')}
          </ThemedText>
        </View>
      </Row>
      <Card>
        {report.skills.map(({ skill, score }) => (
          <LabelledBar
            key={skill}
            {...SKILL_APPEARANCE[skill]}
            label={t(`common:skills.${skill}`)}
            valueText={String(score)}
            fraction={score / 100}
          />
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  summary: { flex: 1, gap: spacing.xs },
});
