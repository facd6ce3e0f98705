import {
  assessmentsApi,
  type PageAssessmentAttemptDetail,
  type ScenarioList,
} from '../../api/generated/assessmentsApi';
import { ASSESSMENT_HISTORY_PAGE } from '../../store/writes/interviewsWrites';
import type { QueryState } from '../queryState';
import { useCachedQuery } from '../useCachedQuery';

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
