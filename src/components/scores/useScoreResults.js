import { createSelector } from "@reduxjs/toolkit";
import { useDispatch, useSelector } from "react-redux";
import { listPageItems } from "@/api/paging";
import { useGetScoresInfiniteQuery } from "@/api/scoresApi";
import { useDebouncedValue } from "@/hooks/useDebouncedValue";
import { createScoreSearch } from "@/search/scoreSearch";
import { probeServer } from "@/store/connectivityMonitor";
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
  const dispatch = useDispatch();
  const isOnline = useSelector(selectIsOnline);
  const isSavedOnly = filters.isFavourite || filters.isDownloaded;
  const isSkipped = !isOnline || isSavedOnly;
  // Each set of parameters has its own cache entry, so a late response cannot replace a newer one.
  const request = useGetScoresInfiniteQuery(
    {
      q: query || undefined,
      difficulty: filters.difficulties,
      key: filters.keys,
      era: filters.era ?? undefined,
    },
    { skip: isSkipped },
  );
  const isAwaitingResults = request.isFetching && !request.currentData;
  const isSlow = useDebouncedValue(isAwaitingResults, SLOW_RESPONSE_MS, false) && isAwaitingResults;
  const savedScores = useSavedScoreResults({ query, filters, isEnabled: isSkipped || isSlow });
  const reloadScores = () => (isSkipped ? dispatch(probeServer()) : request.refetch());

  if (!isOnline) return { status: "offline", scores: savedScores, reloadScores };
  if (isSavedOnly) return { status: "ready", scores: savedScores, reloadScores };
  if (isSlow)
    return {
      status: savedScores.length > 0 ? "slow" : "loading",
      scores: savedScores,
      reloadScores,
    };
  if (request.isError && !request.currentData) {
    return { status: "error", scores: [], error: request.error, reloadScores };
  }

  // `data` holds the previous results until the new ones arrive.
  const scores = listPageItems(request.data) ?? [];
  const canLoadMore = request.hasNextPage && !request.isFetching;
  const hasPageError = request.isError && canLoadMore;
  return {
    status: isAwaitingResults && scores.length === 0 ? "loading" : "ready",
    scores,
    reloadScores,
    isLoadingMore: request.isFetchingNextPage,
    hasPageError,
    loadMore: canLoadMore ? request.fetchNextPage : undefined,
  };
}
