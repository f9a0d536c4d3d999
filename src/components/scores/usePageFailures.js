import { useState } from "react";
import { useSelector } from "react-redux";
import { selectIsOnline } from "@/store/connectivitySlice";

/** Tracks the page URIs that failed to load. Reconnecting clears them, so that they load again. */
export function usePageFailures() {
  const isOnline = useSelector(selectIsOnline);
  const [failedUris, setFailedUris] = useState([]);
  const [wasOnline, setWasOnline] = useState(isOnline);
  if (isOnline !== wasOnline) {
    setWasOnline(isOnline);
    if (isOnline) setFailedUris([]);
  }

  return {
    failedUris,
    addFailure: (uri) => setFailedUris((uris) => [...uris, uri]),
    clearFailures: () => setFailedUris([]),
  };
}
