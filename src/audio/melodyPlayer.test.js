/** @jest-environment node */
import { buildNote } from "../../test/audio/buildPlayback.js";
import { createRecordingSampler } from "../../test/audio/createRecordingSampler.js";
import { renderAudio } from "../../test/audio/renderAudio.js";
import { createMelodyPlayer } from "./melodyPlayer.js";

async function playNotes(notes, onEnded) {
  let sampler;
  await renderAudio({ durationSec: 5 }, ({ audioContext, startTicker }) => {
    sampler = createRecordingSampler(audioContext);
    const playback = { notes: notes.map(buildNote), tempoBeatQuarters: 1 };
    const player = createMelodyPlayer({ audioContext, startTicker, onEnded });
    player.startPlayback({ sampler, key: "D", tempoBpm: 120, playback });
  });
  return sampler.plucks;
}

test("plays the notes at the tempo, then reports its end once", async () => {
  const onEnded = jest.fn();

  const plucks = await playNotes([{ midi: 62 }, { midi: 64, startQuarters: 4 }], onEnded);

  expect(plucks[1].time - plucks[0].time).toBeCloseTo(2, 6);
  expect(onEnded).toHaveBeenCalledTimes(1);
});

test("sounds the grace notes that precede the first note", async () => {
  const plucks = await playNotes([{ midi: 64, durationQuarters: 0, graceOffset: 2 }, { midi: 62 }]);

  expect(plucks.map((pluck) => pluck.midi)).toEqual([64, 62]);
});
