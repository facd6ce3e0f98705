import type {
  CourseSort,
  Region,
  SearchCoursesApiArg,
  StudyMode,
} from '../../api/generated/coursesApi';

export interface CourseFilters {
  subjectCode?: string;
  regionCode?: Region;
  minTariff?: number;
  maxTariff?: number;
  studyMode?: StudyMode;
  hasPlacementYear?: true;
  career?: { id: string; title: string };
  provider?: { ukprn: string; name: string };
  sort?: CourseSort;
}

export function hasActiveFilter(filters: CourseFilters): boolean {
  return Object.entries(filters).some(
    ([name, value]) => name !== 'sort' && value !== undefined,
  );
}

export function buildSearchArgument(
  query: string,
  { career, provider, ...filters }: CourseFilters,
): SearchCoursesApiArg {
  return {
    ...filters,
    query,
    careerId: career?.id,
    providerUkprn: provider?.ukprn,
  };
}
