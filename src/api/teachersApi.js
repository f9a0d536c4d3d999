import { api } from "./api";
import { CURSOR_PAGING } from "./paging";

/** @typedef {import("./schema").components["schemas"]["Teacher"]} Teacher */
/** @typedef {import("./schema").components["schemas"]["Slot"]} Slot */

export const teachersApi = api.enhanceEndpoints({ addTagTypes: ["Slots"] }).injectEndpoints({
  endpoints: (build) => ({
    /** Each page is `{ items: Teacher[], nextCursor }`. */
    getTeachers: build.infiniteQuery({
      infiniteQueryOptions: CURSOR_PAGING,
      query: ({ queryArg: { speciality }, pageParam }) => ({
        url: "/teachers",
        params: { speciality, cursor: pageParam ?? undefined },
      }),
    }),
    getSpecialities: build.query({
      query: () => ({ url: "/specialities" }),
      transformResponse: (page) => page.items,
    }),
    /** Resolves to a {@link Teacher}. */
    getTeacher: build.query({
      query: (teacherId) => ({ url: `/teachers/${encodeURIComponent(teacherId)}` }),
    }),
    getOpenSlots: build.query({
      query: ({ teacherId, until }) => ({
        url: `/teachers/${encodeURIComponent(teacherId)}/slots`,
        params: { until },
      }),
      /** @returns {Slot[]} */
      transformResponse: (page) => page.items,
      providesTags: ["Slots"],
    }),
  }),
});

export const {
  useGetTeachersInfiniteQuery,
  useGetSpecialitiesQuery,
  useGetTeacherQuery,
  useGetOpenSlotsQuery,
} = teachersApi;
