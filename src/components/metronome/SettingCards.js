import { StyleSheet } from "react-native";
import { BEATS_PER_BAR_OPTIONS, SUBDIVISION_OPTIONS } from "@/audio/clickSettings";
import { CLICK_SOUND_IDS } from "@/audio/clickSounds";
import { MAX_BPM, MIN_BPM } from "@/audio/tempo";
import { Card } from "@/components/Card";
import { SwitchRow } from "@/components/SwitchRow";
import { formatCount } from "@/helpers/format";
import { spacing } from "@/theme";
import { OptionRow, StepperRow } from "./SettingRows";

const MAX_VISUAL_DELAY_MS = 500;
const MAX_TRAINER_STEP_BPM = 20;
const MAX_TRAINER_INTERVAL_COUNT = 32;
const DEFAULT_TRAINER_RANGE_BPM = 20;

const buildCountOptions = (values, noun) =>
  values.map((value) => ({
    value,
    label: `${value}`,
    accessibilityLabel: formatCount(value, noun),
  }));

const BEAT_OPTIONS = buildCountOptions(BEATS_PER_BAR_OPTIONS, "beat");
const CLICK_OPTIONS = buildCountOptions(SUBDIVISION_OPTIONS, "click");
const SOUND_OPTIONS = CLICK_SOUND_IDS.map((value) => ({
  value,
  label: value[0].toUpperCase() + value.slice(1),
}));

const formatBpm = (bpm) => `${bpm} BPM`;

/** `hasBeatsPerBar` is false for an engraved score, which has its own metre. */
export function MetreCard({ settings, onChange, hasBeatsPerBar = true }) {
  return (
    <Card style={styles.card}>
      {hasBeatsPerBar && (
        <OptionRow
          label="Beats per bar"
          options={BEAT_OPTIONS}
          value={settings.beatsPerBar}
          onChange={(beatsPerBar) => onChange({ beatsPerBar })}
        />
      )}
      <SwitchRow
        label="Accent beat 1"
        value={settings.accentFirst}
        onChange={(accentFirst) => onChange({ accentFirst })}
      />
    </Card>
  );
}

export function ClickCard({ settings, onChange }) {
  return (
    <Card style={styles.card}>
      <OptionRow
        label="Clicks per beat"
        options={CLICK_OPTIONS}
        value={settings.subdivision}
        onChange={(subdivision) => onChange({ subdivision })}
      />
      <OptionRow
        label="Sound"
        options={SOUND_OPTIONS}
        value={settings.sound}
        onChange={(sound) => onChange({ sound })}
      />
      <SwitchRow
        label="Lights only"
        description="Show the beat without clicks"
        value={settings.isMuted}
        onChange={(isMuted) => onChange({ isMuted })}
      />
      <StepperRow
        label="Light delay"
        description="For Bluetooth speakers"
        value={settings.visualDelayMs}
        min={0}
        max={MAX_VISUAL_DELAY_MS}
        step={10}
        formatValue={(delayMs) => `${delayMs} ms`}
        onChange={(visualDelayMs) => onChange({ visualDelayMs })}
      />
    </Card>
  );
}

function describeTrainer({ bpm, speedTrainer }) {
  if (!speedTrainer) return "Raise the tempo a little at a time";
  return bpm < speedTrainer.targetBpm
    ? `From ${bpm} to ${speedTrainer.targetBpm} BPM`
    : "You’re at the target. Raise it, or slow down.";
}

/** `intervalNoun` is "bar" or "loop". A tempo below `goalBpm` takes it as the first target. */
export function SpeedTrainerCard({ settings, onChange, intervalNoun = "bar", goalBpm = 0 }) {
  const { bpm, speedTrainer } = settings;
  const initialTrainer = {
    stepBpm: 4,
    intervalCount: intervalNoun === "bar" ? 4 : 1,
    targetBpm: bpm < goalBpm ? goalBpm : Math.min(MAX_BPM, bpm + DEFAULT_TRAINER_RANGE_BPM),
  };
  const getFieldProps = (field) => ({
    value: speedTrainer[field],
    onChange: (value) => onChange({ speedTrainer: { ...speedTrainer, [field]: value } }),
  });

  return (
    <Card style={styles.card}>
      <SwitchRow
        label="Speed trainer"
        description={describeTrainer(settings)}
        value={Boolean(speedTrainer)}
        onChange={(isOn) => onChange({ speedTrainer: isOn ? initialTrainer : null })}
      />
      {speedTrainer && (
        <>
          <StepperRow
            label="Add"
            min={1}
            max={MAX_TRAINER_STEP_BPM}
            formatValue={formatBpm}
            {...getFieldProps("stepBpm")}
          />
          <StepperRow
            label="Every"
            min={1}
            max={MAX_TRAINER_INTERVAL_COUNT}
            formatValue={(count) => formatCount(count, intervalNoun)}
            {...getFieldProps("intervalCount")}
          />
          <StepperRow
            label="Up to"
            min={MIN_BPM}
            max={MAX_BPM}
            formatValue={formatBpm}
            {...getFieldProps("targetBpm")}
          />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
});
