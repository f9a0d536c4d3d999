import { getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from "expo-audio";
import { openSettings } from "expo-linking";
import { AudioRecorder } from "react-native-audio-api";

// The recorder treats these as preferences, so each block reports its own sample rate.
const PREFERRED_FORMAT = { sampleRate: 48000, bufferLength: 2048, channelCount: 1 };

function assertSuccess(operationName, result) {
  if (result.status === "error") {
    throw new Error(`AudioRecorder.${operationName} failed: ${result.message}`);
  }
}

/**
 * Creates the microphone adapter. Audio reaches only the `onSamples` callback: file output is never
 * enabled. The permission comes from expo-audio, because react-native-audio-api reports a permanent
 * denial on Android as undetermined.
 */
export function createMicrophoneService() {
  let recorder = null;

  async function stopCapture() {
    if (!recorder) return;
    recorder.clearOnAudioReady();
    recorder.clearOnError();
    // The result is an error when the recorder is already idle, which needs no handling.
    await recorder.stop();
  }

  return {
    /** Resolves to "granted", "denied", or "undetermined" when the system can still prompt. */
    async getPermission() {
      const { granted, canAskAgain } = await getRecordingPermissionsAsync();
      if (granted) return "granted";
      return canAskAgain ? "undetermined" : "denied";
    },

    /** Shows the system prompt, and resolves to "granted" or "denied". */
    async requestPermission() {
      const { granted } = await requestRecordingPermissionsAsync();
      return granted ? "granted" : "denied";
    },

    openSettings,

    /**
     * Calls `onSamples(samples, sampleRate)` with consecutive mono blocks, and `onError(error)` if
     * capture fails later. Rejects when the microphone is busy. Await each start or stop call
     * before the next.
     */
    async startCapture({ onSamples, onError }) {
      recorder ??= new AudioRecorder();
      try {
        recorder.onError(({ message }) => onError(new Error(`AudioRecorder failed: ${message}`)));
        assertSuccess(
          "onAudioReady",
          recorder.onAudioReady(PREFERRED_FORMAT, ({ buffer, numFrames }) =>
            onSamples(buffer.getChannelData(0).subarray(0, numFrames), buffer.sampleRate),
          ),
        );
        assertSuccess("start", await recorder.start());
      } catch (error) {
        await stopCapture();
        throw error;
      }
    },

    stopCapture,
  };
}
