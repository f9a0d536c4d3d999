import { Asset } from "expo-asset";

import { createAudioSession } from "../../src/audio/audioSession.js";

/** Stands in for the audio service with the browser's Web Audio. It shows no notification. */
export function createAudioStandIn() {
  let audioContext = null;

  function getAudioContext() {
    audioContext ??= new AudioContext();
    return audioContext;
  }

  const { claimSession } = createAudioSession({
    applyState(state) {
      // resume() stays pending until the page has had a user gesture, so it is not awaited.
      if (state) getAudioContext().resume();
    },
  });

  async function decodeAsset(assetModule) {
    const response = await fetch(Asset.fromModule(assetModule).uri);
    return getAudioContext().decodeAudioData(await response.arrayBuffer());
  }

  return { getAudioContext, claimSession, decodeAsset };
}
