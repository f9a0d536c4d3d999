import { createTaskQueue } from "../helpers/taskQueue.js";

const queuesByMicrophone = new WeakMap();

/** Runs the operations on one microphone in order, so that a stop never overtakes its start. */
function queueOperation(microphone, operation) {
  if (!queuesByMicrophone.has(microphone)) queuesByMicrophone.set(microphone, createTaskQueue());
  const enqueueTask = queuesByMicrophone.get(microphone);
  enqueueTask(operation);
}

/**
 * Claims the audio session and captures from the microphone until the returned function is called.
 * `onStatus` receives "listening", then at most one of "busy", "failed" or "rerouted", after which
 * the microphone is already released.
 */
export function startMicrophoneCapture({ microphone, audio, onSamples, onStatus }) {
  let claim = null;
  let isStopped = false;

  function stopCapture() {
    if (isStopped) return;
    isStopped = true;
    queueOperation(microphone, () => microphone.stopCapture().finally(() => claim?.release()));
  }

  function endWithStatus(status) {
    if (!isStopped) onStatus(status);
    stopCapture();
  }

  queueOperation(microphone, async () => {
    if (isStopped) return;
    claim = audio.claimSession({
      mode: "measurement",
      onRevoked: (reason) => endWithStatus(reason === "disconnected" ? "rerouted" : "busy"),
    });
    if (!(await claim.ready) || isStopped) return;
    try {
      await microphone.startCapture({ onSamples, onError: () => endWithStatus("failed") });
      if (!isStopped) onStatus("listening");
    } catch {
      endWithStatus("busy");
    }
  });

  return stopCapture;
}
