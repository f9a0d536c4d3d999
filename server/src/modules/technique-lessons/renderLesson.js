import sharp from "sharp";
import { ImportError } from "../../content/ImportError.js";
import { drawPicture } from "../../illustrations/drawPicture.js";
import { EXCERPT_KEY, EXCERPT_TEMPO_BPM, parseExcerpt } from "../../illustrations/parseExcerpt.js";
import { listPlaybackNotes, renderTechniqueSample } from "../../notation/index.js";

const MAX_STEP_IMAGE_BYTES = 80_000;
const STEP_IMAGE_WIDTH = 1080;
const SYMBOL_IMAGE_SIZE = 192;

async function renderStep({ picture, ...texts }, stepIndex) {
  const svg = drawPicture(picture, STEP_IMAGE_WIDTH);
  const data = await sharp(Buffer.from(svg))
    .removeAlpha()
    .webp({ quality: 74, effort: 2 })
    .toBuffer();
  if (data.length > MAX_STEP_IMAGE_BYTES) {
    throw new ImportError(
      `step ${stepIndex + 1} picture has ${data.length} bytes; the limit is ${MAX_STEP_IMAGE_BYTES}`,
    );
  }
  return { ...texts, isMistake: Boolean(picture.mistake), image: { data, extension: "webp" } };
}

async function renderSymbol(techniqueId) {
  const data = await sharp(Buffer.from(renderTechniqueSample(techniqueId)))
    .resize(SYMBOL_IMAGE_SIZE, SYMBOL_IMAGE_SIZE, { fit: "contain", background: "transparent" })
    .png()
    .toBuffer();
  return { data, extension: "png" };
}

function createExample(notes) {
  const score = parseExcerpt(notes);
  return {
    key: EXCERPT_KEY,
    tempoBpm: EXCERPT_TEMPO_BPM,
    playback: { tempoBeatQuarters: score.tempoBeatQuarters, notes: listPlaybackNotes(score) },
  };
}

/** Returns a parsed lesson with each step's `image`, its `symbolImage` and its playable `example`. */
export async function renderLesson(lesson) {
  return {
    ...lesson,
    steps: await Promise.all(lesson.steps.map(renderStep)),
    symbolImage: lesson.techniqueId && (await renderSymbol(lesson.techniqueId)),
    example: lesson.example && createExample(lesson.example),
  };
}
