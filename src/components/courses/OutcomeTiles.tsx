import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { CourseDetail } from '../../api/generated/coursesApi';
import type { ArtName } from '../../theme/art.generated';
import { sizes, spacing } from '../../theme/tokens';
import {
  FIGURE_NAMES,
  type FigureName,
  formatFigure,
} from '../../utils/courses/courseFigures';
import { Art } from '../common/Art';
import { Card } from '../common/Card';
import { ThemedText } from '../common/ThemedText';
import { Notice } from '../feedback/Notice';
import { Grid } from '../layout/Grid';
import { Row } from '../layout/Row';
import { Footnote } from './Footnote';

const FIGURE_ART: Record<FigureName, ArtName> = {
  earnings: 'money_bag',
  continuation: 'books',
  employment: 'briefcase',
  skilledWork: 'rocket',
};

export function OutcomeTiles({
  course,
}: {
  course: CourseDetail;
}): ReactElement {
  const { t } = useTranslation('courses');
  const figures = FIGURE_NAMES.flatMap(name =>
    course[name] ? [{ name, ...course[name] }] : [],
  );

  if (figures.length === 0) {
    return <Notice message={t('detail.noOutcomes')} />;
  }
  return (
    <>
      <Grid columnCount={2}>
        {figures.map(({ name, value, period, isCourseLevel }) => (
          <Card key={name} style={styles.tile}>
            <Row isWrapping>
              <Art name={FIGURE_ART[name]} size={sizes.artSmall} />
              <ThemedText variant="heading">
                {formatFigure(name, value)}
              </ThemedText>
            </Row>
            <ThemedText variant="captionStrong">
              {t(`figures.${name}`)}
            </ThemedText>
            <Footnote>{isCourseLevel ? period : `${period}*`}</Footnote>
          </Card>
        ))}
      </Grid>
      <Footnote>
        {t('detail.outcomesNote')}{' '}
        {figures.some(figure => !figure.isCourseLevel)
          ? `*${t('detail.pooled')}`
          : ''}
      </Footnote>
    </>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, gap: 2, padding: spacing.md },
});
