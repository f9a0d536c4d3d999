import { useDispatch, useSelector } from "react-redux";
import { DEFAULT_CLICK_SETTINGS } from "@/audio/clickSettings";
import { useServices } from "@/hooks/useServices";
import { removeRecord, saveRecord, selectRecordsById } from "@/store/recordsSlice";

const RECORD_TYPE = "metronomePreset";
const PRESET_FIELDS = ["bpm", "beatsPerBar", "accentFirst", "subdivision", "sound"];

/** Returns the fields of `source` that a preset stores, with defaults for the optional ones. */
export function getPresetSettings(source) {
  return Object.fromEntries(
    PRESET_FIELDS.map((field) => [field, source[field] ?? DEFAULT_CLICK_SETTINGS[field]]),
  );
}

export function isPresetApplied(preset, settings) {
  const presetSettings = getPresetSettings(preset);
  return PRESET_FIELDS.every((field) => presetSettings[field] === settings[field]);
}

/** The current user's presets, slowest first. The two functions resolve to false on a failure. */
export function usePresets() {
  const dispatch = useDispatch();
  const { createId } = useServices();
  const presetsById = useSelector((state) => selectRecordsById(state, RECORD_TYPE));

  /** Replaces the preset with `id`, or creates one when `id` is absent. */
  function savePreset({ id, name, ...settings }) {
    const data = { name, ...getPresetSettings(settings) };
    return dispatch(saveRecord({ type: RECORD_TYPE, id: id ?? createId(), data }));
  }

  return {
    presets: Object.values(presetsById).sort(
      (first, second) => first.bpm - second.bpm || first.name.localeCompare(second.name),
    ),
    savePreset,
    removePreset: (id) => dispatch(removeRecord({ type: RECORD_TYPE, id })),
  };
}
