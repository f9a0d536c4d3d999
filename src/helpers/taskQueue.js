/** Returns `enqueueTask(task)`, which runs async tasks one at a time and resolves to each result. */
export function createTaskQueue() {
  let lastTask = Promise.resolve();
  return (task) => {
    const result = lastTask.then(task);
    lastTask = result.catch(() => {});
    return result;
  };
}
