import { skipToken } from "@reduxjs/toolkit/query";
import {
  useCacheLessonsQuery,
  useGetCachedLessonsQuery,
  useGetLessonImagePathsQuery,
  useGetLessonsQuery,
} from "@/api/lessonsApi";

const REFRESH_INTERVAL_SEC = 60 * 60;

/**
 * Returns the lessons in teaching order: the phone's copy until the server answers, which replaces
 * that copy. `lessons` is null while there is neither. `caching` is the query that stores them.
 * The first download of the images needs `shouldDownloadImages`; every caller updates stored ones.
 */
export function useLessons({ shouldDownloadImages = false } = {}) {
  const cached = useGetCachedLessonsQuery();
  const remote = useGetLessonsQuery(undefined, { refetchOnMountOrArgChange: REFRESH_INTERVAL_SEC });
  const imagePaths = useGetLessonImagePathsQuery();
  const includeImages = shouldDownloadImages || imagePaths.data?.length > 0;
  const caching = useCacheLessonsQuery(
    remote.data && !imagePaths.isLoading ? { lessons: remote.data, includeImages } : skipToken,
  );
  const lessons = remote.data ?? (cached.data?.length > 0 ? cached.data : null);
  const isLoading = !lessons && (cached.isLoading || remote.isFetching);
  return { lessons, isLoading, error: remote.error, refetch: remote.refetch, caching };
}
