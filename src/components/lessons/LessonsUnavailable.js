import { radii } from "@/theme";
import { ErrorState } from "../ErrorState";
import { Skeleton, SkeletonBlock } from "../Skeleton";

/** Replaces a screen's content while useLessons has no lessons. `blockHeights` shapes the skeleton. */
export function LessonsUnavailable({ query, blockHeights }) {
  if (!query.isLoading) {
    const title = query.error?.isUnreachable ? "Connect to get the lessons" : undefined;
    return <ErrorState error={query.error} title={title} onRetry={query.refetch} />;
  }
  return (
    <Skeleton label="Loading lessons">
      {blockHeights.map((height, index) => (
        <SkeletonBlock key={index} height={height} radius={radii.card} />
      ))}
    </Skeleton>
  );
}
