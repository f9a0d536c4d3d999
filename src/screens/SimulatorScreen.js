import { router, Stack } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { useEffect } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { IconButton } from "@/components/IconButton";
import { Guzheng } from "@/components/simulator/Guzheng";
import { KeyColumn } from "@/components/simulator/KeyColumn";
import { useSimulatorKey } from "@/components/simulator/useSimulatorKey";
import { useServices } from "@/hooks/useServices";
import { spacing } from "@/theme";
import { instrumentColors } from "@/theme/instrument";

// A sideways drag bends a string, so it must not also swipe back.
const SCREEN_OPTIONS = { gestureEnabled: false };

export function SimulatorScreen() {
  const { orientation } = useServices();
  const insets = useSafeAreaInsets();
  const [key, saveKey] = useSimulatorKey();

  useEffect(() => {
    // A window that cannot rotate, as in split screen, rejects both calls and stays playable.
    const ignoreRejection = () => {};
    orientation.lockLandscape().catch(ignoreRejection);
    return () => void orientation.unlockOrientation().catch(ignoreRejection);
  }, [orientation]);

  const safeArea = {
    paddingTop: insets.top,
    paddingLeft: Math.max(insets.left, spacing.xl),
    paddingRight: Math.max(insets.right, spacing.md),
  };

  return (
    <View style={[styles.screen, safeArea]}>
      <Stack.Screen options={SCREEN_OPTIONS} />
      <StatusBar hidden />
      <Guzheng tuningKey={key} bottomInset={insets.bottom} />
      <View style={styles.controls}>
        <IconButton
          icon="contract"
          label="Leave full screen"
          onPress={() => router.dismissTo("/play")}
        />
        <KeyColumn value={key} onChange={saveKey} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, flexDirection: "row", backgroundColor: instrumentColors.frame },
  controls: { justifyContent: "center", gap: spacing.md },
});
