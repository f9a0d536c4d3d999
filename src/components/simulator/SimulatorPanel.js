import { router } from "expo-router";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { colors, radii, spacing } from "@/theme";
import { instrumentColors } from "@/theme/instrument";
import { Button } from "../Button";
import { IconButton } from "../IconButton";
import { KeyOptions } from "../KeyOptions";
import { useBottomInset } from "../navigation/useBottomInset";
import { Text } from "../Text";
import { Guzheng } from "./Guzheng";
import { useSimulatorKey } from "./useSimulatorKey";

// Below these panel heights the hint, and then the strings themselves, no longer fit.
const MIN_HEIGHT_WITH_HINT = 440;
const MIN_PLAYABLE_HEIGHT = 280;

const openFullScreen = () => router.navigate("/simulator");

export function SimulatorPanel() {
  const [key, saveKey] = useSimulatorKey();
  const [height, setHeight] = useState(Infinity);
  const marginBottom = useBottomInset() + spacing.sm;

  return (
    <View
      testID="simulator-panel"
      style={[styles.panel, { marginBottom }]}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
    >
      {height < MIN_PLAYABLE_HEIGHT ? (
        <View style={[styles.frame, styles.prompt]}>
          <Text variant="label" color={instrumentColors.label} align="center">
            21 strings need more room
          </Text>
          <Button
            variant="accent"
            icon="expand"
            label="Play full screen"
            onPress={openFullScreen}
          />
        </View>
      ) : (
        <>
          <View style={styles.toolbar}>
            <KeyOptions value={key} onChange={saveKey} style={styles.keys} />
            <IconButton icon="expand" label="Play full screen" onPress={openFullScreen} />
          </View>
          <View style={styles.frame}>
            <Guzheng tuningKey={key} />
          </View>
        </>
      )}
      {height >= MIN_HEIGHT_WITH_HINT && (
        <Text
          variant="caption"
          color={colors.textSecondary}
          align="center"
          maxFontSizeMultiplier={1.3}
        >
          Pluck or sweep right of the bridges.{"\n"}Press left of a bridge and drag to bend.
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { flex: 1, gap: spacing.sm, paddingHorizontal: spacing.lg },
  toolbar: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    gap: spacing.xs,
  },
  // The gaps shrink, so that the keys keep to one row on a 320-point phone.
  keys: { flex: 1, maxWidth: 260, gap: 0, justifyContent: "space-between" },
  frame: {
    flex: 1,
    paddingLeft: spacing.md,
    overflow: "hidden",
    borderRadius: radii.banner,
    borderBottomWidth: 6,
    borderBottomColor: instrumentColors.nut,
    backgroundColor: instrumentColors.frame,
  },
  prompt: { alignItems: "center", justifyContent: "center", gap: spacing.sm },
});
