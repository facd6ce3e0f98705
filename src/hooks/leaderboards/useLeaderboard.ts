import { useEffect, useRef } from 'react';
import {
  type Board,
  type Leaderboard,
  leaderboardsApi,
} from '../../api/generated/leaderboardsApi';
import type { QueryState } from '../queryState';
import { useLiveQuery } from '../useLiveQuery';
import { useSocket } from '../useSocket';

/** Outlasts the server's event interval (2 s) plus the cache lifetime of a large board (5 s). */
export const FOLLOW_UP_DELAY_MS = 7500;

/** Reads `board`, and reads it again whenever its socket reports a change. */
export function useLeaderboard(board: Board): QueryState<Leaderboard> {
  const query = useLiveQuery(leaderboardsApi.endpoints.getLeaderboard, {
    board,
  });
  const followUpTimer = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(followUpTimer.current), [board]);

  function refetchTwice(): void {
    query.refetch();
    clearTimeout(followUpTimer.current);
    followUpTimer.current = setTimeout(query.refetch, FOLLOW_UP_DELAY_MS);
  }

  useSocket(`/leaderboards/${board}/socket`, {
    onReady: refetchTwice,
    onEvent: refetchTwice,
  });
  return query;
}
