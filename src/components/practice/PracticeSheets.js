import { clampBpm } from "@/audio/tempo";
import { BottomSheet } from "@/components/BottomSheet";
import { Button } from "@/components/Button";
import { ClickCard, MetreCard, SpeedTrainerCard } from "@/components/metronome/SettingCards";
import { Text } from "@/components/Text";
import { colors } from "@/theme";
import { formatLoop } from "./barLabels";

function describeTrainedBars(loop, bars) {
  return loop
    ? `The tempo rises as you repeat ${formatLoop(loop, bars).toLowerCase()}.`
    : "This loops the whole piece. To work on a few bars, choose them with Loop first.";
}

/** `sheet` is the open one: "speedTrainer", "metronome" or null. */
export function PracticeSheets({ sheet, onClose, score, settings, updateSettings, playback }) {
  const bars = score.playback?.bars;
  const scoreBpm = clampBpm(score.tempoBpm);
  return (
    <>
      <BottomSheet
        isVisible={sheet === "speedTrainer"}
        onClose={onClose}
        icon="trending-up"
        title="Speed up"
      >
        {bars && (
          <Text variant="bodySmall" color={colors.textSecondary}>
            {describeTrainedBars(settings.loop, bars)}
          </Text>
        )}
        <SpeedTrainerCard
          settings={settings}
          onChange={playback.updateSpeedTrainer}
          intervalNoun={bars ? "loop" : "bar"}
          goalBpm={scoreBpm}
        />
      </BottomSheet>
      <BottomSheet
        isVisible={sheet === "metronome"}
        onClose={onClose}
        icon="options"
        title="Metronome"
      >
        <MetreCard settings={settings} onChange={updateSettings} hasBeatsPerBar={!bars} />
        <ClickCard settings={settings} onChange={updateSettings} />
        {settings.bpm !== scoreBpm && (
          <Button
            variant="secondary"
            label={`Back to ${scoreBpm} BPM`}
            onPress={() => updateSettings({ bpm: scoreBpm })}
          />
        )}
      </BottomSheet>
    </>
  );
}
