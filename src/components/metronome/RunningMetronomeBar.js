import { StyleSheet, View } from "react-native";
import { Button } from "@/components/Button";
import { Text } from "@/components/Text";
import { colors, radii, spacing } from "@/theme";

/** Keeps Stop within reach while the metronome runs behind another tool. */
export function RunningMetronomeBar({ bpm, onStop }) {
  return (
    <View style={styles.bar}>
      <Text
        variant="label"
        color={colors.primary.onTint}
        maxFontSizeMultiplier={1.4}
        style={styles.text}
      >
        Metronome · {bpm} BPM
      </Text>
      <Button isCompact icon="stop" label="Stop" aria-label="Stop metronome" onPress={onStop} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: spacing.lg,
    borderRadius: radii.field,
    backgroundColor: colors.primary.tint,
  },
  text: { flex: 1 },
});
