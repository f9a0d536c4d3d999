import { clampBpm } from "@/audio/tempo";
import { StepButton } from "./StepButton";

/** Changes `bpm` by `step`, which is 1 or -1, within the metronome's range. */
export function TempoStepButton({ bpm, step, onChange, style }) {
  function changeTempo() {
    const nextBpm = clampBpm(bpm + step);
    if (nextBpm !== bpm) onChange(nextBpm);
  }

  return (
    <StepButton
      isOnBanner
      icon={step > 0 ? "add" : "remove"}
      label={step > 0 ? "Faster" : "Slower"}
      onStep={changeTempo}
      style={style}
    />
  );
}
