import { listCachedLessons, replaceCachedLessons } from "@/database/lessonsRepository";
import { downloadLessonImages, listLessonImagePaths } from "@/helpers/lessonImages";
import { api } from "./api";
import { fetchAllItems } from "./paging";

/** @typedef {import("./schema").components["schemas"]["TechniqueLesson"]} TechniqueLesson */

const PAGE_LIMIT = 100;

/** Converts a rejection of the phone's storage to a query error. */
async function runStorageQuery(callback) {
  try {
    return { data: await callback() };
  } catch (error) {
    return { error: { code: "storage_failed", message: error.message } };
  }
}

const lessonsApi = api.enhanceEndpoints({ addTagTypes: ["LessonImages"] }).injectEndpoints({
  endpoints: (build) => ({
    /** Resolves to every {@link TechniqueLesson}. */
    getLessons: build.query({
      queryFn: (argument, queryApi, options, sendQuery) =>
        fetchAllItems(sendQuery, { url: "/lessons", params: { limit: PAGE_LIMIT } }),
      keepUnusedDataFor: Infinity,
    }),

    getCachedLessons: build.query({
      queryFn: (argument, { extra }) => runStorageQuery(() => listCachedLessons(extra.database)),
      keepUnusedDataFor: Infinity,
    }),

    getLessonImagePaths: build.query({
      queryFn: (argument, { extra }) => runStorageQuery(() => listLessonImagePaths(extra.files)),
      providesTags: ["LessonImages"],
      keepUnusedDataFor: Infinity,
    }),

    // A query rather than a mutation, so that screens share one run and a reconnection resumes it.
    cacheLessons: build.query({
      async queryFn({ lessons, includeImages }, { extra, dispatch }) {
        const result = await runStorageQuery(async () => {
          await replaceCachedLessons(extra.database, lessons);
          if (includeImages) await downloadLessonImages(extra, lessons);
          return true;
        });
        dispatch(api.util.invalidateTags(["LessonImages"]));
        return result;
      },
      serializeQueryArgs: ({ queryArgs: { lessons, includeImages } }) => ({
        includeImages,
        versions: lessons.map(({ id, updatedAt }) => [id, updatedAt]),
      }),
      keepUnusedDataFor: Infinity,
    }),
  }),
});

export const {
  useCacheLessonsQuery,
  useGetCachedLessonsQuery,
  useGetLessonImagePathsQuery,
  useGetLessonsQuery,
} = lessonsApi;
