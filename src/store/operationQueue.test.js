import fc from "fast-check";
import { createOperationQueue } from "./operationQueue";

test("runs the operations of one key in order and without overlap, also after a failure", () =>
  fc.assert(
    fc.asyncProperty(fc.scheduler(), fc.array(fc.boolean()), async (scheduler, failures) => {
      const { enqueueOperation } = createOperationQueue();
      const events = [];
      const results = failures.map((shouldFail, index) =>
        enqueueOperation("score", async () => {
          events.push(`start ${index}`);
          await scheduler.schedule(Promise.resolve());
          events.push(`end ${index}`);
          if (shouldFail) throw new Error(`Operation ${index} failed`);
        }),
      );

      await scheduler.waitFor(Promise.allSettled(results));

      expect(events).toEqual(failures.flatMap((_, index) => [`start ${index}`, `end ${index}`]));
    }),
    { seed: 20270110, numRuns: 30 },
  ));

test("aborts only the operations that were enqueued earlier under the same key", async () => {
  const { enqueueOperation, abortOperations } = createOperationQueue();
  const getIsAborted = async (signal) => signal.aborted;
  const results = ["a", "a", "b"].map((key) => enqueueOperation(key, getIsAborted));

  abortOperations("a");
  results.push(enqueueOperation("a", getIsAborted));

  expect(await Promise.all(results)).toEqual([true, true, false, false]);
});
