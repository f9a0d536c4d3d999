import { useAnnouncement } from "@/hooks/useAnnouncement";
import { EmptyState } from "../EmptyState";
import { hasActiveFilters } from "./scoreFilters";

const NO_MATCH_TITLE = "No scores match";

function getNoMatchAdvice({ isOffline, hasQuery, filters }) {
  if (!hasQuery && filters.isFavourite) return "Tap a score’s star to add it to your favourites.";
  if (!hasQuery && filters.isDownloaded)
    return "Open a score and tap its download button to keep it.";
  const advice = hasQuery ? "Try fewer words" : "Try fewer filters";
  if (isOffline) return `${advice}, or go online to search the whole library.`;
  if (!hasQuery) return `${advice} to see more of the library.`;
  return hasActiveFilters(filters)
    ? `${advice} or filters.`
    : `${advice}, or search in Chinese or pinyin.`;
}

/** Explains an empty score list, and offers the action that can fill it. */
export function NoScoresState({ isOffline, hasQuery, filters, onClear, onReload }) {
  const isNarrowed = hasQuery || hasActiveFilters(filters);
  useAnnouncement(isNarrowed && NO_MATCH_TITLE);

  if (isNarrowed) {
    return (
      <EmptyState
        title={NO_MATCH_TITLE}
        message={getNoMatchAdvice({ isOffline, hasQuery, filters })}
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
        action={{ label: "Try again", icon: "refresh", onPress: onReload }}
      />
    );
  }
  return (
    <EmptyState
      icon="musical-notes"
      title="The library is empty"
      message="No scores have been published yet."
      action={{ label: "Check again", icon: "refresh", onPress: onReload }}
    />
  );
}
