import { baseApi as api } from '../baseApi';
export const addTagTypes = ['leaderboards'] as const;
const injectedRtkApi = api
  .enhanceEndpoints({
    addTagTypes,
  })
  .injectEndpoints({
    endpoints: build => ({
      getLeaderboard: build.query<
        GetLeaderboardApiResponse,
        GetLeaderboardApiArg
      >({
        query: queryArg => ({
          url: `/leaderboards/${encodeURIComponent(String(queryArg.board))}`,
        }),
        providesTags: ['leaderboards'],
      }),
    }),
    overrideExisting: false,
  });
export { injectedRtkApi as leaderboardsApi };
export type GetLeaderboardApiResponse =
  /** status 200 Successful Response */ Leaderboard;
export type GetLeaderboardApiArg = {
  board: Board;
};
export type BoardStatus = 'open' | 'no_group' | 'unconfirmed';
export type Avatar = {
  skinColor: string;
  top: string;
  hairColor: string;
  clothing: string;
  clothesColor: string;
  eyes: string;
  eyebrows: string;
  mouth: string;
  accessories: string | null;
  facialHair: string | null;
  hatColor: string;
  backgroundColor: string;
};
export type RankedPlayer = {
  rank: number;
  displayName: string;
  avatar: Avatar;
  score: number;
  isViewer: boolean;
};
export type ViewerStanding = {
  rank: number | null;
  score: number;
  isHidden: boolean;
};
export type WeeklyWinner = {
  displayName: string;
  avatar: Avatar;
  score: number;
  winnerCount: number;
};
export type HouseTotal = {
  houseId: number;
  rank: number;
  xp: number;
};
export type HouseCup = {
  totals: HouseTotal[];
  lastWeekWinners: HouseTotal[];
};
export type Leaderboard = {
  status: BoardStatus;
  resetsAt: string;
  groupName: string;
  players: RankedPlayer[];
  playerCount: number;
  viewer: ViewerStanding | null;
  lastWeekWinner: WeeklyWinner | null;
  houseCup: HouseCup | null;
};
export type ErrorResponse = {
  code: string;
  message: string;
  fields: {
    [key: string]: string;
  };
};
export type Board = 'house' | 'school' | 'region' | 'statement';
export const {} = injectedRtkApi;
