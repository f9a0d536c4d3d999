import { useState } from "react";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import { Button } from "@/components/Button";
import { useContentPadding } from "@/components/Screen";
import { spacing } from "@/theme";
import { PresetChips } from "./PresetChips";
import { ClickCard, MetreCard, SpeedTrainerCard } from "./SettingCards";
import { TapTempoButton } from "./TapTempoButton";
import { TempoCard } from "./TempoCard";

const STACKED_DIAL_SIZE_RANGE = { min: 190, max: 400 };
const SIDE_BY_SIDE_DIAL_SIZE_RANGE = { min: 140, max: 210 };

/** On a phone in landscape, Start moves beside the dial. */
const MIN_STACKED_HEIGHT = 500;

const clampSize = (size, { min, max }) => Math.round(Math.max(min, Math.min(max, size)));

/** `metronome` is the result of useMetronome, which outlives this panel. */
export function MetronomePanel({ metronome }) {
  const { settings, updateSettings, isPlaying, togglePlayback } = metronome;
  const contentPadding = useContentPadding();
  const { width, height } = useWindowDimensions();
  const [panelHeight, setPanelHeight] = useState(0);
  const isSideBySide = height < MIN_STACKED_HEIGHT && width > height;
  // The dial and Start fit above the tab bar without scrolling.
  const dialSize = isSideBySide
    ? clampSize(panelHeight - contentPadding.paddingBottom, SIDE_BY_SIDE_DIAL_SIZE_RANGE)
    : clampSize(Math.min(width - 110, height * 0.31), STACKED_DIAL_SIZE_RANGE);

  return (
    <ScrollView
      contentContainerStyle={[styles.content, contentPadding]}
      onLayout={(event) => setPanelHeight(event.nativeEvent.layout.height)}
    >
      <View style={[styles.content, isSideBySide && styles.sideBySide]}>
        <TempoCard metronome={metronome} dialSize={dialSize} isWide={isSideBySide} />
        <View style={[styles.actions, isSideBySide && styles.sideActions]}>
          <TapTempoButton onChange={(bpm) => updateSettings({ bpm })} style={styles.tapButton} />
          <Button
            label={isPlaying ? "Stop" : "Start"}
            icon={isPlaying ? "stop" : "play"}
            onPress={togglePlayback}
            style={[styles.startButton, !isSideBySide && styles.growing]}
          />
        </View>
      </View>
      <MetreCard settings={settings} onChange={updateSettings} />
      <PresetChips settings={settings} onApply={updateSettings} />
      <SpeedTrainerCard settings={settings} onChange={updateSettings} />
      <ClickCard settings={settings} onChange={updateSettings} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md },
  sideBySide: { flexDirection: "row" },
  sideActions: { width: 200, flexDirection: "column-reverse", alignSelf: "flex-start" },
  actions: { flexDirection: "row", gap: 10 },
  tapButton: { flexShrink: 1 },
  startButton: { minHeight: 62 },
  growing: { flexGrow: 1 },
});
