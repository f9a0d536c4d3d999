import assert from "node:assert/strict";
import { test } from "node:test";
import { parseExcerpt } from "../../src/illustrations/parseExcerpt.js";
import { renderLesson } from "../../src/modules/technique-lessons/renderLesson.js";
import { listPlaybackNotes, listTechniqueIds, TECHNIQUE_IDS } from "../../src/notation/index.js";
import { readShippedLessons } from "./lessonFiles.js";

const STROKES = {
  tuo: ["thumb", "out"],
  pi: ["thumb", "in"],
  mo: ["index", "in"],
  tiao: ["index", "out"],
  gou: ["middle", "in"],
  ti: ["middle", "out"],
  da: ["ring", "in"],
  zhai: ["ring", "out"],
};

const lessons = await readShippedLessons();
const lessonsById = new Map(lessons.map((lesson) => [lesson.id, lesson]));

test("every technique has a lesson with the technique's id", () => {
  assert.deepEqual(
    TECHNIQUE_IDS.map((id) => lessonsById.get(id)?.techniqueId),
    TECHNIQUE_IDS,
  );
});

test("no two lessons share a teaching order", () => {
  assert.equal(new Set(lessons.map(({ order }) => order)).size, lessons.length);
});

test("every technique's example uses that technique", () => {
  for (const { id, techniqueId, example } of lessons.filter((lesson) => lesson.techniqueId)) {
    const techniqueIds = listTechniqueIds(listPlaybackNotes(parseExcerpt(example)));
    assert.ok(techniqueIds.includes(techniqueId), `example of ${id} lacks ${techniqueId}`);
  }
});

test("the pictures of each basic stroke move its finger in its direction", () => {
  for (const [id, [fingerName, direction]] of Object.entries(STROKES)) {
    const moves = lessonsById.get(id).steps.map(({ picture }) => picture.fingers[fingerName].move);
    const oneWayMoves = moves.filter((move) => move === "in" || move === "out");
    assert.deepEqual([...new Set(oneWayMoves)], [direction], id);
  }
});

test("every step has a distinct image of at most 80 KB", async () => {
  const renderedLessons = await Promise.all(lessons.map(renderLesson));

  const images = renderedLessons.flatMap(({ steps }) => steps.map((step) => step.image.data));
  assert.ok(Math.max(...images.map((data) => data.length)) <= 80_000);
  assert.equal(new Set(images.map((data) => data.toString("base64"))).size, images.length);
});
