import { router } from "expo-router";
import { EmptyState } from "../EmptyState";
import { ErrorState } from "../ErrorState";
import { OfflineTeachersState } from "./OfflineTeachersState";

/** A malformed id in a link gives status 400. */
export function isTeacherMissing(error) {
  return error?.status === 404 || error?.status === 400;
}

export function TeacherUnavailableState({ error, onRetry }) {
  if (error.isUnreachable) return <OfflineTeachersState />;
  if (!isTeacherMissing(error)) return <ErrorState error={error} onRetry={onRetry} />;
  return (
    <EmptyState
      icon="person"
      title="This teacher isn’t available"
      message="They aren’t offering lessons on Yanzhu at the moment."
      action={{ label: "See other teachers", onPress: () => router.dismissTo("/teachers") }}
    />
  );
}
