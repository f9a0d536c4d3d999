import { createSelector } from "@reduxjs/toolkit";
import { useSelector } from "react-redux";
import { listPageItems } from "@/api/paging";
import { useGetScoresInfiniteQuery } from "@/api/scoresApi";
import { useDebouncedValue } from "@/hooks/useDebouncedValue";
import { createScoreSearch } from "@/search/scoreSearch";
import { selectIsOnline } from "@/store/connectivitySlice";
import { selectDownloads, selectFavourites, selectSavedScores } from "@/store/savedScoresSlice";

const SLOW_RESPONSE_MS = 2500;

const selectSavedScoreSearch = createSelector([selectSavedScores], createScoreSearch);

function useSavedScoreResults({ query, filters, isEnabled }) {
  const searchScores = useSelector((state) => (isEnabled ? selectSavedScoreSearch(state) : null));
  const favourites = useSelector(selectFavourites);
  const downloads = useSelector(selectDownloads);
  if (!searchScores) return [];
  return searchScores({ query, ...filters }).filter(
    ({ id }) =>
      (!filters.isFavourite || favourites[id]) && (!filters.isDownloaded || downloads[id]),
  );
}

/**
 * Searches the server, or the phone's saved scores when offline, when the filters ask for them, or
 * while the server is slow. `status` is "ready", "loading", "slow", "offline" or "error".
 */
export function useScoreResults({ query, filters }) {
  const isOnline = useSelector(selectIsOnline);
  const isSavedOnly = filters.isFavourite || filters.isDownloaded;
  // Each set of parameters has its own cache entry, so a late response cannot replace a newer one.
  const request = useGetScoresInfiniteQuery(
    {
      q: query || undefined,
      difficulty: filters.difficulties,
      key: filters.keys,
      era: filters.era ?? undefined,
    },
    { skip: !isOnline || isSavedOnly },
  );
  const isAwaitingResults = request.isFetching && !request.currentData;
  const isSlow = useDebouncedValue(isAwaitingResults, SLOW_RESPONSE_MS, false) && isAwaitingResults;
  const isLocal = !isOnline || isSavedOnly || isSlow;
  const savedScores = useSavedScoreResults({ query, filters, isEnabled: isLocal });

  if (!isOnline) return { status: "offline", scores: savedScores };
  if (isSavedOnly) return { status: "ready", scores: savedScores };
  if (isSlow) return { status: savedScores.length > 0 ? "slow" : "loading", scores: savedScores };
  if (request.isError && !request.currentData) {
    return { status: "error", scores: [], error: request.error, reload: request.refetch };
  }

  // `data` holds the previous results until the new ones arrive.
  const scores = listPageItems(request.data) ?? [];
  const canLoadMore = request.hasNextPage && !request.isFetching;
  return {
    status: isAwaitingResults && scores.length === 0 ? "loading" : "ready",
    scores,
    reload: request.refetch,
    isLoadingMore: request.isFetchingNextPage,
    hasPageError: request.isError && canLoadMore,
    loadMore: canLoadMore ? request.fetchNextPage : undefined,
  };
}
