import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  type ClassDetail,
  useExportClassRecordMutation,
} from '../../api/generated/classesApi';
import { INTEREST_APPEARANCE } from '../../config/interests';
import { colors } from '../../theme/tokens';
import { sumNumbers } from '../../utils/arithmetic';
import { LabelledBar } from '../charts/LabelledBar';
import { Card } from '../common/Card';
import { ThemedText } from '../common/ThemedText';
import { Section } from '../layout/Section';
import { SettingsGroup } from '../settings/SettingsGroup';
import { ExportRecordLink } from './ExportRecordLink';
import { StatTiles } from './StatTiles';

export function InsightsTab({ detail }: { detail: ClassDetail }): ReactElement {
  const { t } = useTranslation(['teacher', 'matching']);
  const [exportRecord] = useExportClassRecordMutation();
  const { id: classId, students, interests } = detail;
  const quizCount = sumNumbers(
    interests.map(({ studentCount }) => studentCount),
  );

  return (
    <>
      <StatTiles
        stats={[
          {
            label: t('insights.started'),
            value: students.filter(({ activityCount }) => activityCount > 0)
              .length,
            color: colors.success,
          },
          {
            label: t('table.activityCount'),
            value: sumNumbers(
              students.map(({ activityCount }) => activityCount),
            ),
            color: colors.blue,
          },
          {
            label: t('record.weekXp'),
            value: sumNumbers(students.map(({ weekXp }) => weekXp)),
            color: colors.primary,
          },
        ]}
      />
      <Section
        title={t('insights.interests')}
        note={t('insights.quizCount', { quizCount, total: students.length })}
      >
        <Card>
          {interests.length === 0 && (
            <ThemedText color={colors.textMuted}>
              {t('insights.noInterests')}
            </ThemedText>
          )}
          {interests.map(({ interest, studentCount }) => (
            <LabelledBar
              key={interest}
              label={`${t(`matching:interests.${interest}.name`)}: ${t(`matching:interests.${interest}.activity`)}`}
              valueText={String(studentCount)}
              fraction={studentCount / interests[0].studentCount}
              {...INTEREST_APPEARANCE[interest]}
            />
          ))}
        </Card>
      </Section>
      <SettingsGroup title={t('insights.evidence')}>
        <ExportRecordLink requestFile={() => exportRecord({ classId })} />
        <ThemedText variant="caption" color={colors.textMuted}>
          {t('insights.gatsbyNote')}
        </ThemedText>
      </SettingsGroup>
    </>
  );
}
