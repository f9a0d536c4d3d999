import { navigateBack } from "@/helpers/navigation";
import { EmptyState } from "../EmptyState";
import { ErrorState } from "../ErrorState";

/** Says why a score's pages cannot be shown. */
export function ScoreUnavailableState({ error, onRetry }) {
  if (error.code === "score_not_found") {
    return (
      <EmptyState
        icon="musical-notes"
        title="This score isn’t in the library"
        message="It may have been withdrawn."
        action={{ label: "Go back", onPress: navigateBack }}
      />
    );
  }
  if (error.isUnreachable) {
    return (
      <EmptyState
        scene="clouds"
        icon="cloud-offline"
        title="The pages aren’t downloaded"
        message="Go online to read this score, and download it to keep it on this phone."
        action={{ label: "Try again", icon: "refresh", onPress: () => onRetry() }}
      />
    );
  }
  return <ErrorState error={error} onRetry={onRetry} />;
}
