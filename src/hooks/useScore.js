import { useEffect, useState } from "react";
import { useSelector } from "react-redux";
import { useGetScoreQuery } from "@/api/scoresApi";
import { findCachedScoreDetail } from "@/database/savedScoresRepository";
import { selectDownloads } from "@/store/savedScoresSlice";
import { useResolveUrl } from "./useResolveUrl";
import { useServices } from "./useServices";

/** Returns the downloaded copy of a score, undefined while it is being read, or null when there is none. */
function useDownloadedScore(scoreId) {
  const { database, files } = useServices();
  const download = useSelector((state) => selectDownloads(state)[scoreId]);
  const [result, setResult] = useState(null);

  useEffect(() => {
    if (!download) return undefined;
    let isCurrent = true;
    function setDetail(detail) {
      const copy = detail && { score: detail.score, pageUris: detail.localPaths.map(files.getUri) };
      if (isCurrent) setResult({ scoreId, copy });
    }
    findCachedScoreDetail(database, scoreId).then(setDetail, () => setDetail(null));
    return () => {
      isCurrent = false;
    };
  }, [database, download, files, scoreId]);

  if (!download) return null;
  return result?.scoreId === scoreId ? result.copy : undefined;
}

/** Returns a score and its page URIs: from its download when there is one, otherwise from the API. */
export function useScore(scoreId) {
  const resolveUrl = useResolveUrl();
  const downloaded = useDownloadedScore(scoreId);
  const query = useGetScoreQuery(scoreId, {
    skip: Boolean(downloaded) || downloaded === undefined,
  });
  // `data` outlives the skip, so the score stays on screen while a finished download is read.
  const fetchedScore = query.data?.id === scoreId ? query.data : undefined;
  const score = downloaded?.score ?? fetchedScore;
  const error = score || query.isFetching ? undefined : query.error;

  return {
    score,
    pageUris: downloaded?.pageUris ?? fetchedScore?.pageImageUrls.map(resolveUrl) ?? [],
    isLoading: !score && !error,
    error,
    refetch: query.refetch,
  };
}
