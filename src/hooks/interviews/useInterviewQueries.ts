import {
  type InterviewFormatList,
  type InterviewHistory,
  interviewsApi,
} from '../../api/generated/interviewsApi';
import { INTERVIEW_HISTORY_PAGE } from '../../store/writes/interviewsWrites';
import type { QueryState } from '../queryState';
import { useCachedQuery } from '../useCachedQuery';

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
