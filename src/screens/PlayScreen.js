import { MetronomePanel } from "@/components/metronome/MetronomePanel";
import { RunningMetronomeBar } from "@/components/metronome/RunningMetronomeBar";
import { useMetronome } from "@/components/metronome/useMetronome";
import { usePlayTool } from "@/components/metronome/useMetronomeSettings";
import { Screen } from "@/components/Screen";
import { SegmentedControl } from "@/components/SegmentedControl";
import { SimulatorPanel } from "@/components/simulator/SimulatorPanel";
import { TunerPanel } from "@/components/tuner/TunerPanel";

const TOOLS = [
  { value: "simulator", label: "Simulator" },
  { value: "tuner", label: "Tuner" },
  { value: "metronome", label: "Metronome" },
];

export function PlayScreen() {
  const [tool, selectTool] = usePlayTool();
  // The screen owns the metronome, so it keeps time for the simulator and behind other tabs.
  const metronome = useMetronome();

  const header = (
    <>
      <SegmentedControl label="Tools" options={TOOLS} value={tool} onChange={selectTool} />
      {metronome.isPlaying && tool !== "metronome" && (
        <RunningMetronomeBar bpm={metronome.settings.bpm} onStop={metronome.togglePlayback} />
      )}
    </>
  );

  return (
    <Screen header={header} isScrollable={false}>
      {tool === "simulator" && <SimulatorPanel />}
      {tool === "tuner" && <TunerPanel />}
      {tool === "metronome" && <MetronomePanel metronome={metronome} />}
    </Screen>
  );
}
