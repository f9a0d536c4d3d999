import { useRef, useState } from "react";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import { createTapTempo } from "@/audio/tapTempo";
import { Button } from "@/components/Button";
import { BannerCard } from "@/components/Card";
import { useContentPadding } from "@/components/Screen";
import { useBeatPosition } from "@/hooks/useBeatPosition";
import { useIsScreenVisible } from "@/hooks/useIsScreenVisible";
import { radii, spacing } from "@/theme";
import { BeatIndicator, BeatOutline } from "./BeatIndicator";
import { PresetChips } from "./PresetChips";
import { ClickCard, MetreCard, SpeedTrainerCard } from "./SettingCards";
import { TempoDial } from "./TempoDial";
import { TempoStepButton } from "./TempoStepButton";

const MIN_DIAL_SIZE = 190;
const MAX_DIAL_SIZE = 400;

/** On a phone in landscape, Start moves beside the dial. */
const MIN_STACKED_HEIGHT = 500;

/** Leaves room for Start above the tab bar on a short screen. */
function getDialSize({ width, height }) {
  return Math.round(Math.max(MIN_DIAL_SIZE, Math.min(MAX_DIAL_SIZE, width - 110, height * 0.31)));
}

function TapTempoButton({ onChange }) {
  const [tapTempo] = useState(createTapTempo);
  const isTapRecordedRef = useRef(false);

  function recordTap() {
    const bpm = tapTempo.recordTap(performance.now());
    if (bpm !== null) onChange(bpm);
  }

  // A finger marks the beat as it lands. A screen reader's activation has no press-in.
  function handlePressIn() {
    isTapRecordedRef.current = true;
    recordTap();
  }

  function handlePress() {
    if (!isTapRecordedRef.current) recordTap();
    isTapRecordedRef.current = false;
  }

  return (
    <Button
      variant="secondary"
      label="Tap tempo"
      onPressIn={handlePressIn}
      onPress={handlePress}
      style={styles.tapButton}
    />
  );
}

/** `metronome` is the result of useMetronome, which outlives this panel. */
export function MetronomePanel({ metronome }) {
  const { settings, updateSettings, previewBpm, transport, isPlaying, togglePlayback } = metronome;
  const contentPadding = useContentPadding();
  const windowSize = useWindowDimensions();
  const dialSize = getDialSize(windowSize);
  const isSideBySide =
    windowSize.height < MIN_STACKED_HEIGHT && windowSize.width > windowSize.height;
  const isScreenVisible = useIsScreenVisible();
  const position = useBeatPosition(transport, {
    isEnabled: isPlaying && isScreenVisible,
    visualDelayMs: settings.visualDelayMs,
  });
  const changeBpm = (bpm) => updateSettings({ bpm });

  return (
    <ScrollView contentContainerStyle={[styles.content, contentPadding]}>
      <View style={[styles.content, isSideBySide && styles.sideBySide]}>
        <BannerCard style={[styles.banner, isSideBySide && styles.sideBanner]}>
          {settings.isMuted && <BeatOutline position={position} style={styles.outline} />}
          <BeatIndicator
            position={position}
            beatCount={settings.beatsPerBar}
            accentFirst={settings.accentFirst}
            size={22}
          />
          <TempoDial
            bpm={settings.bpm}
            size={dialSize}
            onPreview={previewBpm}
            onChange={changeBpm}
          />
          <TempoStepButton
            bpm={settings.bpm}
            step={-1}
            onChange={changeBpm}
            style={styles.slower}
          />
          <TempoStepButton bpm={settings.bpm} step={1} onChange={changeBpm} style={styles.faster} />
        </BannerCard>
        <View style={[styles.actions, isSideBySide && styles.sideActions]}>
          <TapTempoButton onChange={changeBpm} />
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
  sideBanner: { flex: 1 },
  sideActions: { width: 200, flexDirection: "column-reverse", alignSelf: "flex-start" },
  banner: { alignItems: "center", gap: spacing.md, paddingBottom: spacing.xs },
  outline: { borderRadius: radii.banner },
  slower: { position: "absolute", left: spacing.md, bottom: spacing.md },
  faster: { position: "absolute", right: spacing.md, bottom: spacing.md },
  actions: { flexDirection: "row", gap: 10 },
  tapButton: { flexShrink: 1 },
  startButton: { minHeight: 62 },
  growing: { flexGrow: 1 },
});
