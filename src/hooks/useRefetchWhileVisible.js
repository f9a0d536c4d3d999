import { useEffect } from "react";
import { useIsScreenVisible } from "./useIsScreenVisible";

const DEFAULT_INTERVAL_MS = 30_000;

/** Calls a started query's `refetch` when the screen becomes visible, then every `intervalMs`. */
export function useRefetchWhileVisible(refetch, intervalMs = DEFAULT_INTERVAL_MS) {
  const isVisible = useIsScreenVisible();

  useEffect(() => {
    if (isVisible) refetch();
  }, [isVisible, refetch]);

  useEffect(() => {
    if (!isVisible) return undefined;
    const intervalId = setInterval(() => refetch(), intervalMs);
    return () => clearInterval(intervalId);
  }, [intervalMs, isVisible, refetch]);
}
