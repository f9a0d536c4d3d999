import { getErrorMessage } from "@/helpers/errorMessages";
import { EmptyState } from "./EmptyState";

/** Replaces content that failed to load. */
export function ErrorState({ error, title, onRetry }) {
  return (
    <EmptyState
      scene="clouds"
      icon={error?.isUnreachable ? "cloud-offline" : "alert"}
      title={title ?? (error?.isUnreachable ? "You’re offline" : "That didn’t load")}
      message={getErrorMessage(error)}
      action={{ label: "Try again", icon: "refresh", onPress: () => onRetry() }}
    />
  );
}
