import { ScrollView, StyleSheet, View } from "react-native";
import { spacing } from "@/theme";
import { KeyOptions } from "../KeyOptions";
import { Notice } from "../Notice";
import { useContentPadding } from "../Screen";
import { Text } from "../Text";
import { MicrophoneCard } from "./MicrophoneCard";
import { PitchStandardCard } from "./PitchStandardCard";
import { StringMap } from "./StringMap";
import { TunerDisplay } from "./TunerDisplay";
import { describeBridgeMoves } from "./tunerMessages";
import { useTuner } from "./useTuner";

export function TunerPanel() {
  const tuner = useTuner();
  const contentPadding = useContentPadding();
  const bridgeMessage = describeBridgeMoves(tuner.previousKey, tuner.key);

  return (
    <ScrollView contentContainerStyle={[styles.content, contentPadding]}>
      {tuner.hasMicrophone ? (
        <TunerDisplay tuner={tuner} />
      ) : (
        <MicrophoneCard microphone={tuner.microphone} />
      )}
      <View style={styles.keyRow}>
        <Text variant="label" maxFontSizeMultiplier={1.5}>
          Key
        </Text>
        <KeyOptions value={tuner.key} onChange={tuner.selectKey} />
      </View>
      {bridgeMessage && <Notice tone="info" icon="swap-horizontal" message={bridgeMessage} />}
      <StringMap tuner={tuner} />
      <PitchStandardCard a4Hz={tuner.a4Hz} onChange={tuner.saveA4Hz} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md },
  keyRow: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    gap: spacing.xs,
  },
});
