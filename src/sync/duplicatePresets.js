import { clearAttachedPresetIds, listAttachedPresetIds } from "../database/accountsRepository.js";
import { deleteRecord, listRecords } from "../database/recordsRepository.js";

const TYPE = "metronomePreset";

function hasSameSettings(preset, otherPreset) {
  return Object.keys({ ...preset, ...otherPreset }).every(
    (key) => key === "id" || preset[key] === otherPreset[key],
  );
}

/**
 * Removes each preset attached at sign-in that equals one the account already had, and resolves to
 * their number. Call it after a complete pull. Favourites and progress need no such step, because
 * their ids are those of their score or lesson.
 */
export async function removeDuplicatePresets(database, userId) {
  const guestPresetIds = await listAttachedPresetIds(database, userId);
  if (guestPresetIds.length === 0) return 0;
  const presets = await listRecords(database, { userId, type: TYPE });
  const accountPresets = presets.filter(({ id }) => !guestPresetIds.includes(id));
  const duplicates = presets.filter(
    (preset) =>
      guestPresetIds.includes(preset.id) &&
      accountPresets.some((accountPreset) => hasSameSettings(preset, accountPreset)),
  );
  for (const { id } of duplicates) await deleteRecord(database, { userId, type: TYPE, id });
  await clearAttachedPresetIds(database, userId);
  return duplicates.length;
}
