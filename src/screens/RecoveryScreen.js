import * as SplashScreen from "expo-splash-screen";
import { useEffect } from "react";
import { EmptyState } from "@/components/EmptyState";
import { Screen } from "@/components/Screen";

/** Replaces the app after a render error or a failure to open its storage. */
export function RecoveryScreen({ retry }) {
  useEffect(() => {
    SplashScreen.hide();
  }, []);

  return (
    <Screen>
      <EmptyState
        scene="clouds"
        icon="alert"
        title="Something went wrong"
        message="Your favourites, downloads and practice are still on this phone."
        action={{ label: "Try again", icon: "refresh", onPress: () => retry() }}
      />
    </Screen>
  );
}
