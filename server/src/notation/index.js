export { parseAbc } from "./abc/parseAbc.js";
export { engraveScore } from "./engraveScore.js";
export { parseMusicXml } from "./musicXml/parseMusicXml.js";
export { NotationError } from "./notationError.js";
export { listPlaybackNotes, listTechniqueIds } from "./playback.js";
export { renderCover } from "./renderCover.js";
export { renderExcerpt, renderTechniqueSample } from "./excerpts.js";
export { TECHNIQUE_IDS } from "./techniques.js";
export { ENGRAVER_VERSION } from "./version.js";
