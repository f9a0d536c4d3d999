import { createAudioSession } from "../../src/audio/audioSession.js";

const SAMPLE_RATE = 8000;
const PARAM_METHODS = [
  "setValueAtTime",
  "linearRampToValueAtTime",
  "exponentialRampToValueAtTime",
  "setTargetAtTime",
  "setValueCurveAtTime",
  "cancelScheduledValues",
  "cancelAndHoldAtTime",
];

function createFakeParam(value) {
  const param = { value };
  for (const method of PARAM_METHODS) param[method] = () => param;
  return param;
}

function createFakeNode(properties) {
  const node = {
    ...properties,
    isConnected: false,
    connect(destination) {
      node.isConnected = true;
      return destination;
    },
    disconnect() {
      node.isConnected = false;
    },
  };
  return node;
}

function createFakeBuffer(numberOfChannels, length, sampleRate) {
  const samples = new Float32Array(length);
  return {
    numberOfChannels,
    length,
    sampleRate,
    duration: length / sampleRate,
    getChannelData: () => samples,
    copyToChannel: (source, _channel, startFrame = 0) => samples.set(source, startFrame),
  };
}

/** A silent audio context that records its sources. Its clock follows Jest's fake timers. */
export function createFakeAudioContext() {
  const createdAtMs = performance.now();
  const sources = [];
  return {
    sources,
    sampleRate: SAMPLE_RATE,
    state: "running",
    destination: createFakeNode(),
    get currentTime() {
      return (performance.now() - createdAtMs) / 1000;
    },
    createBuffer: createFakeBuffer,
    createGain: () => createFakeNode({ gain: createFakeParam(1) }),
    createWaveShaper: () => createFakeNode(),
    createBufferSource() {
      const source = createFakeNode({
        playbackRate: createFakeParam(1),
        detune: createFakeParam(0),
        startTime: null,
        stopTime: null,
        start: (time = 0) => void (source.startTime = time),
        stop: (time = 0) => void (source.stopTime = time),
      });
      sources.push(source);
      return source;
    },
  };
}

/** The audio service with the real session arbitration over a fake context. */
export function createFakeAudio() {
  const audioContext = createFakeAudioContext();
  let sessionState = null;
  const { claimSession, revokeClaims } = createAudioSession({
    applyState: (state) => void (sessionState = state),
  });

  return {
    getAudioContext: () => audioContext,
    claimSession,
    decodeAsset: async () => createFakeBuffer(1, SAMPLE_RATE, SAMPLE_RATE),
    /** Simulates a system event: "interrupted", "disconnected" or "stopped". */
    revokeClaims,
    getSessionState: () => sessionState,
    /** Returns the started sources that have no stop time. */
    getActiveSources: () =>
      audioContext.sources.filter(
        (source) => source.startTime !== null && source.stopTime === null,
      ),
  };
}
