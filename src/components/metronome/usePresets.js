import { useDispatch, useSelector } from "react-redux";
import { DEFAULT_CLICK_SETTINGS, SUBDIVISION_OPTIONS } from "@/audio/clickSettings";
import { CLICK_SOUND_IDS } from "@/audio/clickSounds";
import { useServices } from "@/hooks/useServices";
import { removeRecord, saveRecord, selectRecordsById } from "@/store/recordsSlice";

const RECORD_TYPE = "metronomePreset";

/** Returns the fields that a preset stores. A synced preset may hold values from a newer version. */
export function getPresetSettings(source) {
  const { bpm, beatsPerBar, accentFirst, subdivision, sound } = source;
  return {
    bpm,
    beatsPerBar,
    accentFirst,
    subdivision: SUBDIVISION_OPTIONS.includes(subdivision) ? subdivision : 1,
    sound: CLICK_SOUND_IDS.includes(sound) ? sound : DEFAULT_CLICK_SETTINGS.sound,
  };
}

export function isPresetApplied(preset, settings) {
  return Object.entries(getPresetSettings(preset)).every(
    ([field, value]) => settings[field] === value,
  );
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
