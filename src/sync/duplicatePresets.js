import { deleteRecord, listRecords } from "../database/recordsRepository.js";

const TYPE = "metronomePreset";

function hasSameSettings(preset, otherPreset) {
  return Object.keys({ ...preset, ...otherPreset }).every(
    (key) => key === "id" || preset[key] === otherPreset[key],
  );
}

/**
 * Removes each of `guestPresetIds` that equals a preset the account already had. Favourites and
 * progress need no such step, because their ids are those of their score or lesson.
 */
export async function removeDuplicatePresets(database, { userId, guestPresetIds }) {
  const presets = await listRecords(database, { userId, type: TYPE });
  const accountPresets = presets.filter(({ id }) => !guestPresetIds.includes(id));
  const duplicates = presets.filter(
    (preset) =>
      guestPresetIds.includes(preset.id) &&
      accountPresets.some((accountPreset) => hasSameSettings(preset, accountPreset)),
  );
  for (const { id } of duplicates) await deleteRecord(database, { userId, type: TYPE, id });
  return duplicates.length;
}
