const MAX_INPUT_AMPLITUDE = 4;
const LINEAR_LIMIT = 0.7;
const OUTPUT_CEILING = 0.98;
// An odd length maps an input of 0 to an output of exactly 0.
const CURVE_LENGTH = 1025;

function limitAmplitude(amplitude) {
  const excess = Math.abs(amplitude) - LINEAR_LIMIT;
  if (excess <= 0) return amplitude;
  const kneeHeight = OUTPUT_CEILING - LINEAR_LIMIT;
  return Math.sign(amplitude) * (LINEAR_LIMIT + kneeHeight * Math.tanh(excess / kneeHeight));
}

/**
 * Connects a soft limiter to the destination and returns its input node. Amplitudes up to
 * LINEAR_LIMIT pass unchanged. react-native-audio-api has no DynamicsCompressorNode.
 */
export function connectSoftLimiter(audioContext) {
  // A WaveShaperNode clamps its input to [-1, 1], so the input is scaled into that range.
  const inputNode = audioContext.createGain();
  inputNode.gain.value = 1 / MAX_INPUT_AMPLITUDE;
  const shaperNode = audioContext.createWaveShaper();
  shaperNode.curve = Float32Array.from({ length: CURVE_LENGTH }, (_, index) =>
    limitAmplitude(MAX_INPUT_AMPLITUDE * ((2 * index) / (CURVE_LENGTH - 1) - 1)),
  );
  inputNode.connect(shaperNode);
  shaperNode.connect(audioContext.destination);
  return inputNode;
}
