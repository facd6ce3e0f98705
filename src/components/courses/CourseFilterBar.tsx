import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type {
  CourseSort,
  CourseSubject,
  Region,
  StudyMode,
} from '../../api/generated/coursesApi';
import { useProfile } from '../../hooks/useProfile';
import type { CourseFilters } from '../../utils/courses/courseFilters';
import { Chip } from '../common/Chip';
import { ScrollRow } from '../layout/ScrollRow';
import { FilterChip } from './FilterChip';
import { OptionChip } from './OptionChip';
import { PointsFilterChip } from './PointsFilterChip';

const SORTS: readonly CourseSort[] = [
  'relevance',
  'best_fit',
  'rank',
  'earnings',
];
const STUDY_MODES: readonly StudyMode[] = ['full_time', 'part_time'];

interface CourseFilterBarProps {
  filters: CourseFilters;
  subjects: readonly CourseSubject[];
  onChange: (changes: CourseFilters) => void;
}

export function CourseFilterBar({
  filters,
  subjects,
  onChange,
}: CourseFilterBarProps): ReactElement {
  const { t } = useTranslation('courses');
  const { career, provider, sort = 'relevance' } = filters;
  const homeRegion = useProfile().regionCode;
  const regionOptions = Object.entries(t('regions', { returnObjects: true }))
    .map(([code, name]) => ({ value: code as Region, label: name }))
    .sort(
      (left, right) =>
        Number(right.value === homeRegion) - Number(left.value === homeRegion),
    );

  return (
    <ScrollRow>
      {career && (
        <Chip
          label={t('filters.career', { title: career.title })}
          isSelected
          trailingIcon={X}
          onPress={() => onChange({ career: undefined })}
        />
      )}
      {provider && (
        <Chip
          label={provider.name}
          isSelected
          trailingIcon={X}
          onPress={() => onChange({ provider: undefined })}
        />
      )}
      <FilterChip
        label={t('filters.subject')}
        options={subjects.map(subject => ({
          value: subject.code,
          label: subject.name,
          art: subject.art,
        }))}
        value={filters.subjectCode}
        onChange={subjectCode => onChange({ subjectCode })}
      />
      <FilterChip
        label={t('filters.region')}
        options={regionOptions}
        value={filters.regionCode}
        onChange={regionCode => onChange({ regionCode })}
      />
      <PointsFilterChip range={filters} onChange={onChange} />
      <OptionChip
        label={
          sort === 'relevance' ? t('filters.sort') : t(`filters.sorts.${sort}`)
        }
        title={t('filters.sortTitle')}
        options={SORTS.map(value => ({
          value,
          label: t(`filters.sorts.${value}`),
        }))}
        value={sort}
        isSelected={sort !== 'relevance'}
        onChange={nextSort =>
          onChange({ sort: nextSort === 'relevance' ? undefined : nextSort })
        }
      />
      <FilterChip
        label={t('filters.studyMode')}
        options={STUDY_MODES.map(value => ({
          value,
          label: t(`course.${value}`),
        }))}
        value={filters.studyMode}
        onChange={studyMode => onChange({ studyMode })}
      />
      <Chip
        role="checkbox"
        label={t('filters.placement')}
        isSelected={filters.hasPlacementYear}
        trailingIcon={filters.hasPlacementYear && X}
        onPress={() =>
          onChange({
            hasPlacementYear: filters.hasPlacementYear ? undefined : true,
          })
        }
      />
    </ScrollRow>
  );
}
