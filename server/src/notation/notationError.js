const MAX_PROBLEM_COUNT = 50;

function formatProblem({ barNumber, message }) {
  return barNumber === null ? message : `bar ${barNumber}: ${message}`;
}

/** A score that cannot be engraved or played. `problems` is `[{ barNumber | null, message }]`. */
export class NotationError extends Error {
  constructor(problems) {
    const problemsByText = new Map(problems.map((problem) => [formatProblem(problem), problem]));
    const distinctProblems = [...problemsByText.values()].sort(
      (first, second) => (first.barNumber ?? -1) - (second.barNumber ?? -1),
    );
    const unlistedCount = distinctProblems.splice(MAX_PROBLEM_COUNT).length;
    if (unlistedCount > 0) {
      const message = `the list stops at ${MAX_PROBLEM_COUNT} problems; later bars have ${unlistedCount} more`;
      distinctProblems.push({ barNumber: null, message });
    }
    super(distinctProblems.map(formatProblem).join("\n"));
    this.name = "NotationError";
    this.problems = distinctProblems;
  }
}

/** Returns a NotationError with one problem that concerns the whole file. */
export function createFileError(message) {
  return new NotationError([{ barNumber: null, message }]);
}
