/** Increment when pages, covers or playback change, so that the importer redraws every score. */
export const ENGRAVER_VERSION = 3;
