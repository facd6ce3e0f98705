import {
  type BaseQueryApi,
  type BaseQueryFn,
  type FetchArgs,
  fetchBaseQuery,
} from '@reduxjs/toolkit/query';
import { serverReachabilityChanged } from '../store/connectionSlice';
import {
  type SessionState,
  signedOut,
  type Tokens,
  tokensRefreshed,
} from '../store/sessionSlice';
import type { StoreContext } from '../store/storeContext';
import { type ApiError, createApiError, NO_RESPONSE_STATUS } from './apiError';

const REQUEST_TIMEOUT_MS = 10_000;
/** These hash up to 60 passwords, and their response is the only copy of those passwords. */
const PASSWORD_BATCH_ENDPOINTS = ['importRoster', 'replaceUnusedCards'];
const PASSWORD_BATCH_TIMEOUT_MS = 60_000;

type RequestResult =
  { data: unknown; error?: undefined } | { error: ApiError; data?: undefined };
type RequestContext = Pick<BaseQueryApi, 'dispatch' | 'getState' | 'extra'>;

function getSession(context: RequestContext): SessionState {
  return (context.getState() as { session: SessionState }).session;
}

async function sendRequest(
  request: FetchArgs,
  api: BaseQueryApi,
  accessToken?: string,
): Promise<RequestResult> {
  const { services } = api.extra as StoreContext;
  const { data, error, meta } = await fetchBaseQuery({
    baseUrl: services.apiBaseUrl,
    timeout: PASSWORD_BATCH_ENDPOINTS.includes(api.endpoint)
      ? PASSWORD_BATCH_TIMEOUT_MS
      : REQUEST_TIMEOUT_MS,
    prepareHeaders: headers => {
      if (accessToken) {
        headers.set('Authorization', `Bearer ${accessToken}`);
      }
    },
  })(request, api, {});

  const apiError = error && createApiError(error, meta?.response);
  if (!api.signal.aborted) {
    api.dispatch(
      serverReachabilityChanged(apiError?.status !== NO_RESPONSE_STATUS),
    );
  }
  return apiError ? { error: apiError } : { data };
}

async function requestNewTokens(
  api: BaseQueryApi,
  refreshToken: string,
): Promise<ApiError | undefined> {
  // The refresh is shared, so it must outlive the request that started it.
  const sharedApi = { ...api, signal: new AbortController().signal };
  const { data, error } = await sendRequest(
    { url: '/auth/refresh', method: 'POST', body: { refreshToken } },
    sharedApi,
  );
  if (getSession(api).tokens?.refreshToken !== refreshToken) {
    return error;
  }
  if (!error) {
    api.dispatch(tokensRefreshed(data as Tokens));
  } else if (error.status === 401 || error.status === 403) {
    api.dispatch(signedOut({ reason: 'expired' }));
  }
  return error;
}

/** Starts a token refresh, or joins the one in progress. */
function refreshTokens(
  api: BaseQueryApi,
  refreshToken: string,
): Promise<ApiError | undefined> {
  const context = api.extra as StoreContext;
  context.tokenRefresh ??= requestNewTokens(api, refreshToken).finally(() => {
    context.tokenRefresh = undefined;
  });
  return context.tokenRefresh;
}

/** Sends `request` with the access token. After a 401 it refreshes the tokens and retries once. */
export const baseQuery: BaseQueryFn<FetchArgs, unknown, ApiError> = async (
  request,
  api,
) => {
  const { tokens, generation } = getSession(api);
  const result = await sendRequest(request, api, tokens?.accessToken);
  const isSameSession = (): boolean =>
    getSession(api).generation === generation;
  if (!tokens || result.error?.status !== 401 || !isSameSession()) {
    return result;
  }

  if (getSession(api).tokens?.accessToken === tokens.accessToken) {
    const refreshError = await refreshTokens(api, tokens.refreshToken);
    if (refreshError) {
      return { error: refreshError };
    }
  }
  return isSameSession()
    ? sendRequest(request, api, getSession(api).tokens?.accessToken)
    : result;
};
