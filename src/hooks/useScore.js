import { useEffect, useState } from "react";
import { useSelector } from "react-redux";
import { useGetScoreQuery } from "@/api/scoresApi";
import { findCachedScoreDetail } from "@/database/savedScoresRepository";
import { selectIsOnline } from "@/store/connectivitySlice";
import { selectDownload } from "@/store/savedScoresSlice";
import { useResolveUrl } from "./useResolveUrl";
import { useServices } from "./useServices";

const OFFLINE_ERROR = {
  status: null,
  code: "network_error",
  message: "The server is unreachable",
  isUnreachable: true,
};

/** Returns the downloaded copy of a score, undefined while it is being read, or null when there is none. */
function useDownloadedScore(scoreId) {
  const { database, files } = useServices();
  const download = useSelector((state) => selectDownload(state, scoreId));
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
  const isOnline = useSelector(selectIsOnline);
  const query = useGetScoreQuery(scoreId, { skip: downloaded !== null });
  // `data` outlives the skip, so the score stays on screen while a finished download is read.
  const fetchedScore = query.data?.id === scoreId ? query.data : undefined;
  const score = downloaded?.score ?? fetchedScore;
  // A request to a server that is known to be unreachable can take two timeouts to fail.
  const pendingError = isOnline ? undefined : OFFLINE_ERROR;
  const requestError = query.isFetching ? pendingError : query.error;
  const error = score ? undefined : requestError;

  return {
    score,
    pageUris: downloaded?.pageUris ?? fetchedScore?.pageImageUrls.map(resolveUrl) ?? [],
    isLoading: !score && !error,
    error,
    refetch: query.refetch,
  };
}
