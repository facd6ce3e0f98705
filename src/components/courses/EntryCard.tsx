import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { CourseDetail } from '../../api/generated/coursesApi';
import { colors } from '../../theme/tokens';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Footnote } from '../common/Footnote';
import { ThemedText } from '../common/ThemedText';
import { Row } from '../layout/Row';
import { FitTag } from './FitTag';

function PointsColumn({
  label,
  points,
  color,
}: {
  label: string;
  points: number;
  color?: string;
}): ReactElement {
  const { t } = useTranslation('courses');
  return (
    <View style={styles.column}>
      <Footnote>{label}</Footnote>
      <ThemedText variant="heading" color={color}>
        {t('detail.points', { points })}
      </ThemedText>
    </View>
  );
}

/** The course's points beside the student's, and where the course's figure comes from. */
export function EntryCard({ course }: { course: CourseDetail }): ReactElement {
  const { t } = useTranslation('courses');
  const navigation = useNavigation();
  const { tariff, studentPoints, requirement, fit } = course;

  return (
    <Card>
      {tariff !== null && (
        <Row isWrapping>
          <PointsColumn
            label={t(
              course.isTariffEstimated
                ? 'detail.estimated'
                : 'detail.published',
            )}
            points={tariff}
          />
          {studentPoints !== null && (
            <PointsColumn
              label={t('detail.yours')}
              points={studentPoints}
              color={colors.primary}
            />
          )}
        </Row>
      )}
      {requirement?.grades ? (
        <ThemedText variant="bodyStrong">
          {t('detail.offerGrades', { grades: requirement.grades })}
        </ThemedText>
      ) : null}
      {requirement?.requiredSubjects ? (
        <ThemedText>
          {t('detail.requiredSubjects', {
            subjects: requirement.requiredSubjects,
          })}
        </ThemedText>
      ) : null}
      {fit !== 'add_grades' && (
        <Row>
          <FitTag fit={fit} />
        </Row>
      )}
      <ThemedText>{t(`fitExplanation.${fit}`)}</ThemedText>
      {fit === 'add_grades' && (
        <Button
          label={t('grades.add')}
          variant="secondary"
          isCompact
          onPress={() => navigation.navigate('Grades')}
        />
      )}
      {tariff !== null && (
        <Footnote>
          {requirement
            ? t('detail.requirementSource', {
                year: requirement.entryYear,
                source: requirement.source,
              })
            : t('detail.estimateNote')}{' '}
          {t('fitGuide')}
        </Footnote>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  column: { flexGrow: 1 },
});
