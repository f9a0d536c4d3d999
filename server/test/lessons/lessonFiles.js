import { mkdtemp, readdir, readFile, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { fileURLToPath } from "node:url";
import { stringify } from "yaml";
import { parseLesson } from "../../src/modules/technique-lessons/parseLesson.js";

const LESSONS_DIRECTORY = fileURLToPath(new URL("../../content/lessons", import.meta.url));

export async function readShippedLessons() {
  const fileNames = await readdir(LESSONS_DIRECTORY);
  return Promise.all(
    fileNames.map(async (fileName) =>
      parseLesson(
        path.basename(fileName, ".lesson.yaml"),
        await readFile(path.join(LESSONS_DIRECTORY, fileName), "utf8"),
      ),
    ),
  );
}

/** Returns the fields of a valid lesson file, whose last step is its common mistake. */
export function createLessonFields(overrides = {}) {
  const createStep = (title, picture) => ({
    title,
    caption: `Caption of ${title}`,
    altText: `Picture of ${title}`,
    picture: { view: "pick", side: "profile", ...picture },
  });
  return {
    category: "right-hand",
    order: 10,
    title: "Thumb out",
    titleChinese: "托",
    titlePinyin: "Tuō",
    techniqueId: "tuo",
    summary: "The thumb pushes a string away.",
    example: '"^tuo"A4 |]',
    steps: [
      createStep("First", { tape: "none" }),
      createStep("Second", { tape: "loose" }),
      createStep("Third", { tape: "wrapped" }),
      createStep("Fourth", {
        tape: "wrapped",
        verdict: "Taped",
        mistake: { tape: "none", verdict: "Bare" },
      }),
    ],
    ...overrides,
  };
}

/** Writes `content`, fields or raw text, to a temporary `<id>.lesson.yaml` and returns its path. */
export async function writeLessonFile(t, id, content = createLessonFields()) {
  const directory = await mkdtemp(path.join(tmpdir(), "yanzhu-lesson-"));
  t.after(() => rm(directory, { recursive: true }));
  const filePath = path.join(directory, `${id}.lesson.yaml`);
  await writeFile(filePath, typeof content === "string" ? content : stringify(content));
  return filePath;
}
