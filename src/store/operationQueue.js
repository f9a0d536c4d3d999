/** Runs asynchronous operations one at a time for each key, in the order of their arrival. */
export function createOperationQueue() {
  /** @type {Map<string, { controller: AbortController, completion: Promise<void> }[]>} */
  const entriesByKey = new Map();
  const getEntries = (key) => entriesByKey.get(key) ?? [];

  function deleteEntry(key, entry) {
    const entries = getEntries(key).filter((candidate) => candidate !== entry);
    if (entries.length > 0) entriesByKey.set(key, entries);
    else entriesByKey.delete(key);
  }

  return {
    /** Resolves to the result of `operation(signal)`. `signal` can be aborted before it starts. */
    enqueueOperation(key, operation) {
      const entries = getEntries(key);
      const controller = new AbortController();
      const result = Promise.resolve(entries.at(-1)?.completion).then(() =>
        operation(controller.signal),
      );
      const finishEntry = () => deleteEntry(key, entry);
      const entry = { controller, completion: result.then(finishEntry, finishEntry) };
      entriesByKey.set(key, [...entries, entry]);
      return result;
    },

    /** Aborts the signals of the running and the waiting operations of `key`. */
    abortOperations(key) {
      for (const { controller } of getEntries(key)) controller.abort();
    },
  };
}
