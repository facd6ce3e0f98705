import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StudentRecord } from '../../api/generated/classesApi';
import { INTEREST_APPEARANCE } from '../../config/interests';
import { SKILL_APPEARANCE } from '../../config/skills';
import { colors } from '../../theme/tokens';
import { formatNumber } from '../../utils/format';
import { LabelledBar } from '../charts/LabelledBar';
import { Card } from '../common/Card';
import { Tag } from '../common/Tag';
import { ThemedText } from '../common/ThemedText';
import { Grid } from '../layout/Grid';
import { Row } from '../layout/Row';
import { Section } from '../layout/Section';

export function StudentSkills({
  student,
}: {
  student: StudentRecord;
}): ReactElement {
  const { t } = useTranslation(['teacher', 'common', 'matching']);
  const highestXp = Math.max(1, ...student.skills.map(({ xp }) => xp));
  return (
    <>
      <Section title={t('insights.interests')}>
        <Row isWrapping>
          {student.interests.map(interest => (
            <Tag
              key={interest}
              label={t(`matching:interests.${interest}.name`)}
              {...INTEREST_APPEARANCE[interest]}
            />
          ))}
          {student.interests.length === 0 && (
            <ThemedText color={colors.textMuted}>
              {t('record.noInterests')}
            </ThemedText>
          )}
        </Row>
      </Section>
      <Section title={t('record.skills')}>
        <Card>
          <Grid columnCount={1}>
            {student.skills.map(({ skill, level, xp }) => (
              <LabelledBar
                key={skill}
                label={t(`common:skills.${skill}`)}
                valueText={t('record.skillValue', {
                  level,
                  xp: formatNumber(xp),
                })}
                fraction={xp / highestXp}
                {...SKILL_APPEARANCE[skill]}
              />
            ))}
          </Grid>
        </Card>
      </Section>
    </>
  );
}
