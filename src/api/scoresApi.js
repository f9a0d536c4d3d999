import { api } from "./api";
import { CURSOR_PAGING } from "./paging";

/** @typedef {import("./schema").components["schemas"]["ScoreSummary"]} ScoreSummary */
/** @typedef {import("./schema").components["schemas"]["Score"]} Score */
/** @typedef {import("./schema").operations["listScores"]["parameters"]["query"]} ScoreListParameters */

export const MAX_IDS_PER_REQUEST = 100;

export const createScoreRequest = (scoreId) => ({ url: `/scores/${encodeURIComponent(scoreId)}` });

export const scoresApi = api.injectEndpoints({
  endpoints: (build) => ({
    /** Each page is `{ items: ScoreSummary[], nextCursor }`. */
    getScores: build.infiniteQuery({
      infiniteQueryOptions: CURSOR_PAGING,
      /** @param {{ queryArg: ScoreListParameters, pageParam: string | null }} page */
      query: ({ queryArg, pageParam }) => ({
        url: "/scores",
        params: { ...queryArg, cursor: pageParam ?? undefined },
      }),
    }),
    getScoreSummaries: build.query({
      query: (scoreIds) => ({
        url: "/scores",
        params: { id: scoreIds, limit: MAX_IDS_PER_REQUEST },
      }),
      /** @returns {ScoreSummary[]} */
      transformResponse: (page) => page.items,
      keepUnusedDataFor: 0,
    }),
    /** Resolves to a {@link Score}. */
    getScore: build.query({
      query: createScoreRequest,
    }),
  }),
});

export const { useGetScoresInfiniteQuery, useGetScoreQuery, useGetScoreSummariesQuery } = scoresApi;
