import {
  assessmentsApi,
  type PageAssessmentAttemptDetail,
  type ScenarioList,
} from '../../api/generated/assessmentsApi';
import type { QueryState } from '../../hooks/queryState';
import { useCachedQuery } from '../../hooks/useCachedQuery';
import { ASSESSMENT_HISTORY_PAGE } from '../../store/writes/interviewsWrites';

export function useScenarios(): QueryState<ScenarioList> {
  return useCachedQuery(
    assessmentsApi.endpoints.listAssessmentScenarios,
    undefined,
  );
}

export function useAssessmentHistory(): QueryState<PageAssessmentAttemptDetail> {
  return useCachedQuery(
    assessmentsApi.endpoints.listAssessmentAttempts,
    ASSESSMENT_HISTORY_PAGE,
  );
}
