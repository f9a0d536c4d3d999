/**
 * Creates a microphone service that a test drives. `permission`, `promptResult` (a value or a
 * promise) and `isBusy` may be reassigned at any time.
 */
export function createFakeMicrophone({
  permission = "granted",
  promptResult = "granted",
  isBusy = false,
} = {}) {
  let listeners = null;

  const microphone = {
    permission,
    promptResult,
    isBusy,
    promptCount: 0,
    openSettingsCount: 0,

    getPermission: async () => microphone.permission,
    async requestPermission() {
      microphone.promptCount += 1;
      microphone.permission = await microphone.promptResult;
      return microphone.permission;
    },
    async openSettings() {
      microphone.openSettingsCount += 1;
    },
    async startCapture(captureListeners) {
      if (microphone.isBusy) throw new Error("The microphone is in use by another app");
      listeners = captureListeners;
    },
    async stopCapture() {
      listeners = null;
    },

    isCapturing: () => listeners !== null,
    emitSamples: (samples, sampleRate) => listeners.onSamples(samples, sampleRate),
    emitError: (error) => listeners.onError(error),
  };
  return microphone;
}
