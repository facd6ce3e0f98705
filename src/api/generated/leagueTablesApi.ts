import { baseApi as api } from '../baseApi';
export const addTagTypes = ['league-tables'] as const;
const injectedRtkApi = api
  .enhanceEndpoints({
    addTagTypes,
  })
  .injectEndpoints({
    endpoints: build => ({
      getLeagueTable: build.query<
        GetLeagueTableApiResponse,
        GetLeagueTableApiArg
      >({
        query: queryArg => ({
          url: `/league-tables/${encodeURIComponent(String(queryArg.subjectCode))}`,
        }),
        providesTags: ['league-tables'],
      }),
    }),
    overrideExisting: false,
  });
export { injectedRtkApi as leagueTablesApi };
export type GetLeagueTableApiResponse =
  /** status 200 Successful Response */ LeagueTable;
export type GetLeagueTableApiArg = {
  subjectCode: string;
};
export type Region =
  | 'north_east'
  | 'north_west'
  | 'yorkshire'
  | 'east_midlands'
  | 'west_midlands'
  | 'east_of_england'
  | 'london'
  | 'south_east'
  | 'south_west'
  | 'wales'
  | 'scotland'
  | 'northern_ireland';
export type LeagueTableRow = {
  providerUkprn: string;
  providerName: string;
  town: string;
  regionCode: Region | null;
  rank: number;
  score: number | null;
  continuation: number | null;
  employment: number | null;
  earnings: number | null;
};
export type RankingMethod = {
  minCohortSize: number;
  minProviderCount: number;
  minSubjectCount: number;
};
export type LeagueTable = {
  items: LeagueTableRow[];
  totalCount: number;
  publisher: string | null;
  year: number | null;
  period: string | null;
  method: RankingMethod;
  unrankedCount: number;
};
export type ErrorResponse = {
  code: string;
  message: string;
  fields: {
    [key: string]: string;
  };
};
export const {} = injectedRtkApi;
