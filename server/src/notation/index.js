export { parseAbc } from "./abc/parseAbc.js";
export { NotationError } from "./notationError.js";
export { listPlaybackNotes, listTechniqueIds } from "./playback.js";
export { TECHNIQUE_IDS } from "./techniques.js";
export { ENGRAVER_VERSION } from "./version.js";
