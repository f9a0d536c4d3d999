import { router } from "expo-router";
import { useState } from "react";
import { Chip, ChipRow } from "@/components/Chip";
import { PresetNameDialog } from "./PresetNameDialog";
import { getPresetSettings, isPresetApplied, usePresets } from "./usePresets";

export function PresetChips({ settings, onApply }) {
  const { presets } = usePresets();
  const [newPreset, setNewPreset] = useState(null);

  return (
    <>
      <ChipRow>
        <Chip
          icon="add"
          label="Save preset"
          onPress={() => setNewPreset(getPresetSettings(settings))}
        />
        {presets.map((preset) => (
          <Chip
            key={preset.id}
            role="radio"
            label={`${preset.name} · ${preset.bpm}`}
            isSelected={isPresetApplied(preset, settings)}
            onPress={() => onApply(getPresetSettings(preset))}
          />
        ))}
        {presets.length > 0 && (
          <Chip
            icon="create-outline"
            label="Edit presets"
            onPress={() => router.push("/presets")}
          />
        )}
      </ChipRow>
      {newPreset && <PresetNameDialog preset={newPreset} onClose={() => setNewPreset(null)} />}
    </>
  );
}
