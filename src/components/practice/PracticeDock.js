import { StyleSheet, useWindowDimensions, View } from "react-native";
import Animated, { useAnimatedStyle, useDerivedValue } from "react-native-reanimated";
import { Icon } from "@/components/Icon";
import { BeatIndicator, BeatOutline } from "@/components/metronome/BeatIndicator";
import { TempoStepButton } from "@/components/metronome/TempoStepButton";
import { RaisedPressable } from "@/components/RaisedPressable";
import { Text } from "@/components/Text";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { colors, contentColumn, radii, spacing } from "@/theme";
import { formatLoop } from "./barLabels";
import { DockButton } from "./DockButton";

/** Below this width the dock's buttons put their icons above their labels. */
const MIN_INLINE_LABEL_WIDTH = 380;

/** The loop prompt takes the tempo row's height, so the score does not move while bars are chosen. */
const TRANSPORT_ROW_HEIGHT = 64;

function LoopPrompt({ anchorBarIndex }) {
  const message = `Tap the ${anchorBarIndex === null ? "first" : "last"} bar of the loop`;
  useAnnouncement(message);
  return (
    <View style={[styles.transport, styles.prompt]}>
      <Icon name="repeat" color={colors.accent.onTint} />
      <Text
        variant="bodyBold"
        color={colors.accent.onTint}
        maxFontSizeMultiplier={1.3}
        style={styles.promptText}
      >
        {message}
      </Text>
    </View>
  );
}

function CountInLabel({ position }) {
  const opacity = useDerivedValue(() => (position.get()?.isCountIn ? 1 : 0));
  const labelStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View aria-hidden testID="count-in" style={[styles.countIn, labelStyle]}>
      <Text variant="captionBold" color={colors.accent.fill} maxFontSizeMultiplier={1}>
        Count-in
      </Text>
    </Animated.View>
  );
}

function PlayButton({ isPlaying, onPress }) {
  return (
    <RaisedPressable
      aria-label={isPlaying ? "Pause" : "Play"}
      palette={colors.accent}
      radius={radii.button}
      onPress={onPress}
      style={styles.playButton}
      contentStyle={styles.playContent}
    >
      <Icon name={isPlaying ? "pause" : "play"} size={28} />
    </RaisedPressable>
  );
}

function TempoControl({ bpm, scoreBpm, onChange }) {
  const percent = Math.round((100 * bpm) / scoreBpm);
  return (
    <View style={styles.tempo}>
      <TempoStepButton bpm={bpm} step={-1} onChange={onChange} />
      <View accessible aria-live="polite" style={styles.readout}>
        <Text
          variant="display"
          color={colors.bannerText}
          maxFontSizeMultiplier={1}
          style={styles.bpm}
        >
          {bpm}
        </Text>
        <Text
          variant="captionBold"
          color={colors.bannerTextSecondary}
          align="center"
          maxFontSizeMultiplier={1.2}
        >
          {bpm === scoreBpm ? "BPM" : `${percent}% of ${scoreBpm}`}
        </Text>
      </View>
      <TempoStepButton bpm={bpm} step={1} onChange={onChange} />
    </View>
  );
}

function getLoopButtonProps({ loop, loopSelection, bars }) {
  if (loopSelection) return { icon: "close", label: "Cancel", isActive: true };
  if (!loop) return { icon: "repeat", label: "Loop" };
  const label = formatLoop(loop, bars);
  return { icon: "repeat", label, isActive: true, "aria-label": `Stop looping: ${label}` };
}

/** The metronome under or beside the score. `playback` is the result of usePracticePlayback. */
export function PracticeDock(props) {
  const { score, settings, updateSettings, playback, position, isNarrow, onOpenSheet, style } =
    props;
  const { isPlaying, loopSelection, startBarIndex } = playback;
  const { width, fontScale } = useWindowDimensions();
  const isStacked = isNarrow || width / fontScale < MIN_INLINE_LABEL_WIDTH;
  const bars = score.playback?.bars;

  return (
    <View style={[styles.dock, style]}>
      {settings.isMuted && <BeatOutline position={position} style={styles.outline} />}
      <View style={styles.controls}>
        {bars && <CountInLabel position={position} />}
        <BeatIndicator
          position={position}
          beatCount={bars ? bars[startBarIndex].beatCount : settings.beatsPerBar}
          maxBeatCount={bars && Math.max(...bars.map((bar) => bar.beatCount))}
          accentFirst={settings.accentFirst}
          size={14}
        />
        {loopSelection ? (
          <LoopPrompt anchorBarIndex={loopSelection.anchorBarIndex} />
        ) : (
          <View style={styles.transport}>
            <TempoControl
              bpm={settings.bpm}
              scoreBpm={score.tempoBpm}
              onChange={(bpm) => updateSettings({ bpm })}
            />
            <PlayButton isPlaying={isPlaying} onPress={playback.togglePlayback} />
          </View>
        )}
        <View style={styles.tools}>
          {bars && (
            <>
              <DockButton
                isStacked={isStacked}
                onPress={playback.toggleLoop}
                {...getLoopButtonProps({ loop: settings.loop, loopSelection, bars })}
              />
              <DockButton
                role="switch"
                aria-checked={settings.isMelodyOn}
                icon={settings.isMelodyOn ? "checkmark" : "musical-note"}
                label="Melody"
                isActive={settings.isMelodyOn}
                isStacked={isStacked}
                onPress={() => updateSettings({ isMelodyOn: !settings.isMelodyOn })}
              />
            </>
          )}
          <DockButton
            icon="trending-up"
            label={settings.speedTrainer ? `To ${settings.speedTrainer.targetBpm}` : "Speed up"}
            aria-label={
              settings.speedTrainer ? `Speed up to ${settings.speedTrainer.targetBpm}` : "Speed up"
            }
            isActive={Boolean(settings.speedTrainer)}
            isStacked={isStacked && Boolean(bars)}
            onPress={() => onOpenSheet("speedTrainer")}
          />
          <DockButton
            icon="options-outline"
            label={bars ? undefined : `${settings.beatsPerBar} beats`}
            aria-label="Metronome settings"
            onPress={() => onOpenSheet("metronome")}
          />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  dock: {
    justifyContent: "center",
    padding: spacing.md,
    borderRadius: radii.sheet,
    backgroundColor: colors.bannerBackground,
  },
  outline: { borderRadius: radii.sheet },
  controls: { ...contentColumn, gap: spacing.sm },
  countIn: { position: "absolute", top: 0, left: spacing.xs },
  transport: {
    height: TRANSPORT_ROW_HEIGHT,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
  },
  prompt: {
    justifyContent: "center",
    paddingHorizontal: spacing.md,
    borderRadius: radii.button,
    backgroundColor: colors.accent.tint,
  },
  promptText: { flexShrink: 1 },
  // Without a basis, Yoga sizes this row by its growing child and pushes Play off the screen.
  tempo: { flexGrow: 3, flexBasis: 180, flexDirection: "row", alignItems: "center" },
  readout: { flexGrow: 1, flexBasis: 84, alignItems: "center" },
  bpm: { fontSize: 38, lineHeight: 42 },
  playButton: { flexGrow: 2, flexBasis: 56, height: 62 },
  playContent: { alignItems: "center", justifyContent: "center" },
  tools: { flexDirection: "row", gap: 6, marginTop: spacing.xs },
});
