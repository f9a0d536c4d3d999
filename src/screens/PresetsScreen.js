import { router } from "expo-router";
import { useState } from "react";
import { Dialog } from "@/components/Dialog";
import { EmptyState } from "@/components/EmptyState";
import { MenuList } from "@/components/MenuList";
import { PresetNameDialog } from "@/components/metronome/PresetNameDialog";
import { PresetRow } from "@/components/metronome/PresetRow";
import { useMetronomeSettings, usePlayTool } from "@/components/metronome/useMetronomeSettings";
import { getPresetSettings, usePresets } from "@/components/metronome/usePresets";
import { Screen } from "@/components/Screen";
import { ScreenHeader } from "@/components/ScreenHeader";
import { Text } from "@/components/Text";
import { colors } from "@/theme";

export function PresetsScreen() {
  const { presets, removePreset } = usePresets();
  const [, updateSettings] = useMetronomeSettings();
  const [, selectTool] = usePlayTool();
  const [presetToRename, setPresetToRename] = useState(null);
  const [presetToDelete, setPresetToDelete] = useState(null);

  function openMetronome() {
    selectTool("metronome");
    router.dismissTo("/play");
  }

  function applyPreset(preset) {
    updateSettings(getPresetSettings(preset));
    openMetronome();
  }

  function deletePreset() {
    removePreset(presetToDelete.id);
    setPresetToDelete(null);
  }

  return (
    <Screen header={<ScreenHeader title="Metronome presets" />}>
      {presets.length === 0 ? (
        <EmptyState
          icon="speedometer"
          title="No presets yet"
          message="Set a tempo on the metronome, then tap Save preset to keep it here."
          action={{ label: "Open the metronome", onPress: openMetronome }}
        />
      ) : (
        <>
          <Text variant="bodySmall" color={colors.textSecondary}>
            Tap a preset to use it on the metronome.
          </Text>
          <MenuList>
            {presets.map((preset) => (
              <PresetRow
                key={preset.id}
                preset={preset}
                onApply={() => applyPreset(preset)}
                onRename={() => setPresetToRename(preset)}
                onDelete={() => setPresetToDelete(preset)}
              />
            ))}
          </MenuList>
        </>
      )}
      {presetToRename && (
        <PresetNameDialog preset={presetToRename} onClose={() => setPresetToRename(null)} />
      )}
      {presetToDelete && (
        <Dialog
          isVisible
          onClose={() => setPresetToDelete(null)}
          icon="trash"
          tone="danger"
          title={`Delete “${presetToDelete.name}”?`}
          message="You can save it again from the metronome."
          primaryAction={{ label: "Delete", onPress: deletePreset }}
          secondaryAction={{ label: "Keep it", onPress: () => setPresetToDelete(null) }}
        />
      )}
    </Screen>
  );
}
