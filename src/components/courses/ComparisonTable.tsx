import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { CourseDetail } from '../../api/generated/coursesApi';
import { colors } from '../../theme/tokens';
import { FIGURE_NAMES, formatFigure } from '../../utils/courses/courseFigures';
import { formatLength, formatPlace } from '../../utils/courses/courseText';
import { type ComparisonCell, ComparisonRow } from './ComparisonRow';
import { FIT_APPEARANCES } from './FitTag';

export function ComparisonTable({
  courses,
}: {
  courses: readonly CourseDetail[];
}): ReactElement {
  const { t } = useTranslation('courses');

  function renderRow(
    label: string,
    getCell: (course: CourseDetail) => ComparisonCell | undefined,
  ): ReactElement {
    return (
      <ComparisonRow key={label} label={label} cells={courses.map(getCell)} />
    );
  }

  return (
    <>
      {renderRow(t('compare.rows.fit'), ({ fit }) => ({
        text: t(`fit.${fit}`),
        color: FIT_APPEARANCES[fit].color,
        isFigure: FIT_APPEARANCES[fit].icon !== undefined,
      }))}
      {renderRow(t('compare.rows.points'), ({ tariff, isTariffEstimated }) =>
        tariff === null
          ? undefined
          : {
              text: String(tariff),
              note: t(
                isTariffEstimated ? 'compare.estimate' : 'compare.published',
              ),
              isFigure: true,
            },
      )}
      {renderRow(t('compare.rows.rank'), ({ rank, ranks }) =>
        rank === null
          ? { text: t('compare.unranked'), color: colors.textMuted }
          : {
              text: t('course.rank', { rank }),
              note: t('compare.rankOf', { count: ranks[0].rankedCount }),
              isFigure: true,
            },
      )}
      {FIGURE_NAMES.map(name =>
        renderRow(t(`figures.${name}`), ({ [name]: figure }) =>
          figure
            ? {
                text: formatFigure(name, figure.value),
                score: figure.value,
                isFigure: true,
              }
            : undefined,
        ),
      )}
      {renderRow(t('compare.rows.place'), course => ({
        text: formatPlace(t, course),
      }))}
      {renderRow(t('compare.rows.length'), course => ({
        text: formatLength(t, course),
        note: course.award,
      }))}
      {renderRow(t('compare.rows.placement'), course => ({
        text: t(`compare.availability.${course.placementYear}`),
      }))}
      {renderRow(t('compare.rows.abroad'), course => ({
        text: t(`compare.availability.${course.yearAbroad}`),
      }))}
    </>
  );
}
