/** A content file that cannot be imported. `problems` has the shape of a NotationError's. */
export class ImportError extends Error {
  constructor(...messages) {
    super(messages.join("\n"));
    this.name = "ImportError";
    this.problems = messages.map((message) => ({ barNumber: null, message }));
  }
}

/** Returns the problems of an ImportError or NotationError, or the message of any other error. */
export function getProblems(error) {
  return error.problems ?? [{ barNumber: null, message: error.message }];
}

/** Returns one `file: bar N: cause` line per problem. */
export function formatProblems(filePath, problems) {
  return problems
    .map(({ barNumber = null, message }) =>
      barNumber === null ? `${filePath}: ${message}` : `${filePath}: bar ${barNumber}: ${message}`,
    )
    .join("\n");
}

/** Prints one `notice: file: bar N: omission` line per notice. */
export function printNotices(filePath, notices = []) {
  for (const notice of notices) console.warn(`notice: ${formatProblems(filePath, [notice])}`);
}
