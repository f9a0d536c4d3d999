export const DIFFICULTY_OPTIONS = [
  { value: 1, label: "Level 1", description: "First tunes for thumb, index and middle finger" },
  { value: 2, label: "Level 2", description: "Sweeps, vibrato, slides and pressed notes" },
  { value: 3, label: "Level 3", description: "Both hands, harmonics and a first tremolo" },
  { value: 4, label: "Level 4", description: "Long tremolo and richer ornaments" },
  { value: 5, label: "Level 5", description: "Fast passages and independent hands" },
];

export const KEY_FILTER_OPTIONS = [
  { value: "D", label: "Key D", description: "The standard tuning" },
  { value: "G", label: "Key G", description: "From D, raise 4 strings" },
  { value: "C", label: "Key C", description: "From D, raise 8 strings" },
  { value: "F", label: "Key F", description: "From D, raise 12 strings" },
  { value: "A", label: "Key A", description: "From D, lower 5 strings" },
];

export const EMPTY_FILTERS = {
  difficulties: [],
  keys: [],
  era: null,
  isFavourite: false,
  isDownloaded: false,
};

export function hasActiveFilters({ difficulties, keys, era, isFavourite, isDownloaded }) {
  return difficulties.length > 0 || keys.length > 0 || era !== null || isFavourite || isDownloaded;
}
