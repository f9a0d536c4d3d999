import assert from "node:assert/strict";
import { listPlaybackNotes, NotationError, parseAbc } from "../../src/notation/index.js";

export function createAbc(music, { key = "D", metre = "4/4", tempo = "1/4=60", header = "" } = {}) {
  return `X:1\nT:Test Tune\nC:Traditional\n${header}\nM:${metre}\nL:1/8\nQ:${tempo}\nK:${key}\n${music}\n`;
}

export function parseMusic(music, options) {
  return parseAbc(createAbc(music, options), options);
}

export function listNotes(music, options) {
  return listPlaybackNotes(parseMusic(music, options).score);
}

export function listMidis(music, options) {
  return listNotes(music, options).map((note) => note.midi);
}

/** Returns a validator for assert.throws and assert.rejects that expects one problem among any. */
export function matchProblem(barNumber, messagePattern) {
  return (error) => {
    assert.ok(error instanceof NotationError, error.stack);
    assert.ok(
      error.problems.some(
        (problem) => problem.barNumber === barNumber && messagePattern.test(problem.message),
      ),
      `expected ${messagePattern} in bar ${barNumber}, received:\n${error.message}`,
    );
    return true;
  };
}
