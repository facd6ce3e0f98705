import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { coursesApi } from '../../api/generated/coursesApi';
import { CompareFooter } from '../../components/courses/CompareFooter';
import { CourseBrowser } from '../../components/courses/CourseBrowser';
import { CourseFilterBar } from '../../components/courses/CourseFilterBar';
import { CourseResults } from '../../components/courses/CourseResults';
import { SearchField } from '../../components/forms/SearchField';
import { Screen } from '../../components/layout/Screen';
import { useComparison } from '../../hooks/courses/useComparison';
import { useCachedQuery } from '../../hooks/useCachedQuery';
import type { ScreenProps } from '../../navigation/types';
import {
  type CourseFilters,
  hasActiveFilter,
} from '../../utils/courses/courseFilters';

export function CourseSearchScreen({
  route,
}: ScreenProps<'CourseSearch'>): ReactElement {
  const { t } = useTranslation('courses');
  const { query: initialQuery = '', ...initialFilters } = route.params ?? {};
  const [query, setQuery] = useState(initialQuery);
  const [filters, setFilters] = useState<CourseFilters>(initialFilters);
  const subjects = useCachedQuery(
    coursesApi.endpoints.listCourseSubjects,
    undefined,
  );
  const { courseIds } = useComparison();
  const isSearching =
    query !== '' || filters.sort !== undefined || hasActiveFilter(filters);

  function changeFilters(changes: CourseFilters): void {
    setFilters({ ...filters, ...changes });
  }

  return (
    <Screen
      title={t('search.title')}
      backdrop="university"
      isScrollable={false}
      footer={courseIds.length > 0 && <CompareFooter />}
    >
      <SearchField
        label={t('search.field')}
        initialText={initialQuery}
        onSearch={setQuery}
      />
      <CourseFilterBar
        filters={filters}
        subjects={subjects.data?.items ?? []}
        onChange={changeFilters}
      />
      {isSearching ? (
        <CourseResults
          query={query}
          filters={filters}
          onClearFilters={() => setFilters({ sort: filters.sort })}
        />
      ) : (
        <CourseBrowser
          subjects={subjects}
          onSelectSubject={subjectCode => changeFilters({ subjectCode })}
        />
      )}
    </Screen>
  );
}
