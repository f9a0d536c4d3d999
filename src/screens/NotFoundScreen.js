import { router } from "expo-router";
import { EmptyState } from "@/components/EmptyState";
import { Screen } from "@/components/Screen";

export function NotFoundScreen() {
  return (
    <Screen>
      <EmptyState
        icon="compass"
        title="We can’t find that page"
        message="The link may be old or mistyped."
        action={{ label: "Go to Scores", onPress: () => router.dismissTo("/") }}
      />
    </Screen>
  );
}
