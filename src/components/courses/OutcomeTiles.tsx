import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type {
  CourseDetail,
  CourseFigure,
} from '../../api/generated/coursesApi';
import { useContentLayout } from '../../hooks/useContentLayout';
import type { ArtName } from '../../theme/art.generated';
import { sizes, spacing } from '../../theme/tokens';
import {
  FIGURE_NAMES,
  type FigureName,
  formatFigure,
} from '../../utils/courses/courseFigures';
import { Art } from '../common/Art';
import { Card } from '../common/Card';
import { Footnote } from '../common/Footnote';
import { ThemedText } from '../common/ThemedText';
import { Notice } from '../feedback/Notice';
import { Grid } from '../layout/Grid';
import { Row } from '../layout/Row';

const FIGURE_ART: Record<FigureName, ArtName> = {
  earnings: 'money_bag',
  continuation: 'books',
  employment: 'briefcase',
  skilledWork: 'rocket',
};

interface OutcomeTileProps {
  name: FigureName;
  figure: CourseFigure | null;
}

function OutcomeTile({ name, figure }: OutcomeTileProps): ReactElement {
  const { t } = useTranslation('courses');
  return (
    <Card style={styles.tile}>
      <Row isWrapping>
        <Art name={FIGURE_ART[name]} size={sizes.artSmall} />
        {figure ? (
          <ThemedText variant="heading">
            {formatFigure(name, figure.value)}
          </ThemedText>
        ) : (
          <Footnote>{t('compare.none')}</Footnote>
        )}
      </Row>
      <ThemedText variant="captionStrong">{t(`figures.${name}`)}</ThemedText>
      {figure && (
        <Footnote>
          {figure.isCourseLevel ? figure.period : `${figure.period}*`}
        </Footnote>
      )}
    </Card>
  );
}

export function OutcomeTiles({
  course,
}: {
  course: CourseDetail;
}): ReactElement {
  const { t } = useTranslation('courses');
  const { isTablet } = useContentLayout();
  const figures = FIGURE_NAMES.flatMap(name => course[name] ?? []);

  if (figures.length === 0) {
    return <Notice message={t('detail.noOutcomes')} />;
  }
  return (
    <>
      {/* Grid adds a column on a tablet, which puts all four tiles in one row. */}
      <Grid columnCount={isTablet ? 3 : 2}>
        {FIGURE_NAMES.map(name => (
          <OutcomeTile key={name} name={name} figure={course[name]} />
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
