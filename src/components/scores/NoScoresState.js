import { useDispatch } from "react-redux";
import { probeServer } from "@/store/connectivityMonitor";
import { EmptyState } from "../EmptyState";

/** Explains an empty score list, and offers the action that can fill it. */
export function NoScoresState({ isOffline, hasQuery, hasFilters, onClear, onReload }) {
  const dispatch = useDispatch();

  if (hasQuery || hasFilters) {
    const advice = hasQuery ? "Try fewer words" : "Try fewer filters";
    const onlineAdvice = hasQuery
      ? ", or search in Chinese or pinyin."
      : " to see more of the library.";
    return (
      <EmptyState
        title="No scores match"
        message={
          advice + (isOffline ? ", or go online to search the whole library." : onlineAdvice)
        }
        action={{ label: hasQuery ? "Clear search" : "Show all scores", onPress: onClear }}
      />
    );
  }
  if (isOffline) {
    return (
      <EmptyState
        scene="clouds"
        icon="arrow-down"
        title="No downloads yet"
        message="Go online to browse the library, then download the scores you want to keep."
        action={{ label: "Try again", icon: "refresh", onPress: () => dispatch(probeServer()) }}
      />
    );
  }
  return (
    <EmptyState
      icon="musical-notes"
      title="The library is empty"
      message="No scores have been published yet."
      action={{ label: "Check again", icon: "refresh", onPress: () => onReload() }}
    />
  );
}
