import {
  type InterviewFormatList,
  type InterviewHistory,
  interviewsApi,
} from '../../api/generated/interviewsApi';
import type { QueryState } from '../../hooks/queryState';
import { useCachedQuery } from '../../hooks/useCachedQuery';
import { INTERVIEW_HISTORY_PAGE } from '../../store/writes/interviewsWrites';

export function useInterviewFormats(): QueryState<InterviewFormatList> {
  return useCachedQuery(
    interviewsApi.endpoints.listInterviewFormats,
    undefined,
  );
}

export function useInterviewHistory(): QueryState<InterviewHistory> {
  return useCachedQuery(
    interviewsApi.endpoints.listInterviewAttempts,
    INTERVIEW_HISTORY_PAGE,
  );
}
