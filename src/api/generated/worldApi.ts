import { baseApi as api } from '../baseApi';
export const addTagTypes = ['world'] as const;
const injectedRtkApi = api
  .enhanceEndpoints({
    addTagTypes,
  })
  .injectEndpoints({
    endpoints: build => ({
      getWorld: build.query<GetWorldApiResponse, GetWorldApiArg>({
        query: () => ({ url: `/world` }),
        providesTags: ['world'],
      }),
    }),
    overrideExisting: false,
  });
export { injectedRtkApi as worldApi };
export type GetWorldApiResponse = /** status 200 Successful Response */ World;
export type GetWorldApiArg = void;
export type PlayerStats = {
  xp: number;
  level: number;
  levelStartXp: number;
  nextLevelXp: number;
  coins: number;
  streakDays: number;
};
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
export type QuestCounts = {
  total: number;
  careers: number;
  university: number;
  startup: number;
  skills: number;
  arcade: number;
};
export type NavigationTarget = {
  screen: string;
  id: string | null;
};
export type NextUp = {
  title: string;
  art: string;
  target: NavigationTarget;
};
export type World = {
  stats: PlayerStats;
  displayName: string;
  avatar: Avatar;
  houseId: number | null;
  questCounts: QuestCounts;
  nextUp: NextUp | null;
};
export type ErrorResponse = {
  code: string;
  message: string;
  fields: {
    [key: string]: string;
  };
};
export const {} = injectedRtkApi;
