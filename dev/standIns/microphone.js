const BLOCK_SIZE = 2048;
const PERMISSIONS_BY_STATE = { granted: "granted", denied: "denied", prompt: "undetermined" };
const UNPROCESSED_AUDIO = {
  audio: { echoCancellation: false, noiseSuppression: false, autoGainControl: false },
};

function stopStream(stream) {
  stream.getTracks().forEach((track) => track.stop());
}

/** Implements the microphone service with getUserMedia. */
export function createMicrophoneStandIn() {
  let capture = null;

  return {
    async getPermission() {
      const { state } = await navigator.permissions.query({ name: "microphone" });
      return PERMISSIONS_BY_STATE[state];
    },

    async requestPermission() {
      try {
        stopStream(await navigator.mediaDevices.getUserMedia(UNPROCESSED_AUDIO));
        return "granted";
      } catch (error) {
        // A missing or busy device is not a denial: startCapture reports it.
        return error.name === "NotAllowedError" ? "denied" : "granted";
      }
    },

    async openSettings() {
      window.alert("A phone opens the app's settings here. Use the browser's site settings.");
    },

    async startCapture({ onSamples, onError }) {
      const stream = await navigator.mediaDevices.getUserMedia(UNPROCESSED_AUDIO);
      stream.getAudioTracks()[0].onended = () => onError(new Error("The audio track ended"));
      const audioContext = new AudioContext();
      const processorNode = audioContext.createScriptProcessor(BLOCK_SIZE, 1, 1);
      processorNode.onaudioprocess = ({ inputBuffer }) =>
        onSamples(inputBuffer.getChannelData(0), inputBuffer.sampleRate);
      const sourceNode = audioContext.createMediaStreamSource(stream);
      sourceNode.connect(processorNode).connect(audioContext.destination);
      capture = { stream, audioContext, sourceNode, processorNode };
    },

    async stopCapture() {
      if (!capture) return;
      const { stream, audioContext, processorNode } = capture;
      capture = null;
      processorNode.onaudioprocess = null;
      stopStream(stream);
      await audioContext.close();
    },
  };
}
