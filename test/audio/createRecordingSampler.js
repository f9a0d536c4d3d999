/** A silent sampler whose `plucks` are those that would have sounded, in time order. */
export function createRecordingSampler(audioContext) {
  const sampler = {
    plucks: [],
    pluckString(pluck) {
      sampler.plucks.push({ ...pluck, time: Math.max(pluck.startTime, audioContext.currentTime) });
      sampler.plucks.sort((first, second) => first.time - second.time);
    },
    cancelPlucksFrom(time) {
      sampler.plucks = sampler.plucks.filter((pluck) => pluck.time < time);
    },
    stopAll: () => sampler.cancelPlucksFrom(audioContext.currentTime),
  };
  return sampler;
}
