/** Changes are coalesced to this interval, because each one renders and copies a bar of audio. */
const UPDATE_INTERVAL_MS = 100;

function isSameSetting(name, first, second) {
  return name === "speedTrainer"
    ? JSON.stringify(first) === JSON.stringify(second)
    : first === second;
}

/**
 * Runs a player (the metronome, the score player or the melody player) under a claim on the audio
 * session, so that it counts as playing only while it can be heard.
 *
 * Listeners receive `{ type: "start" }`, `{ type: "schedule" }`, `{ type: "tempo", bpm }` and
 * `{ type: "stop", reason, position }`. `reason` is "requested", "ended" or that of a revoked claim.
 */
export function createTransport({ audio, createPlayer }) {
  const listeners = new Set();
  let player = null;
  let claim = null;
  let settings = {};
  let pendingChanges = {};
  let updateTimeoutId = null;

  function emitEvent(event) {
    [...listeners].forEach((listener) => listener(event));
  }

  function getPlayer() {
    player ??= createPlayer({
      audioContext: audio.getAudioContext(),
      onEnded: () => endPlayback("ended"),
      onTempoChange(bpm) {
        settings = { ...settings, bpm };
        emitEvent({ type: "tempo", bpm });
      },
    });
    return player;
  }

  function endPlayback(reason) {
    if (!claim) return;
    const position = getPlayer().getBeatPosition?.() ?? null;
    clearTimeout(updateTimeoutId);
    updateTimeoutId = null;
    getPlayer().stopPlayback();
    claim.release();
    claim = null;
    emitEvent({ type: "stop", reason, position });
  }

  /** Starts or restarts the player with the current settings and `options`. */
  async function startPlayback({ notificationTitle, ...options } = {}) {
    claim ??= audio.claimSession({ notificationTitle, onRevoked: endPlayback });
    const startingClaim = claim;
    emitEvent({ type: "start" });
    await startingClaim.ready;
    if (claim !== startingClaim) return;
    pendingChanges = {};
    getPlayer().startPlayback({ ...settings, ...options });
    emitEvent({ type: "schedule" });
  }

  function applyPendingChanges() {
    updateTimeoutId = null;
    if (!claim || Object.keys(pendingChanges).length === 0) return;
    const changes = pendingChanges;
    pendingChanges = {};
    updateTimeoutId = setTimeout(applyPendingChanges, UPDATE_INTERVAL_MS);
    getPlayer().updateSettings(changes);
    emitEvent({ type: "schedule" });
  }

  /** Keeps `nextSettings` for the next start, and sends the changed ones to a running player. */
  function updateSettings(nextSettings) {
    for (const [name, value] of Object.entries(nextSettings)) {
      if (!isSameSetting(name, settings[name], value)) pendingChanges[name] = value;
    }
    settings = { ...settings, ...nextSettings };
    if (updateTimeoutId === null) applyPendingChanges();
  }

  return {
    startPlayback,
    updateSettings,
    stopPlayback: () => endPlayback("requested"),
    isPlaying: () => claim !== null,
    getBeatSchedule: () => getPlayer().getBeatSchedule(),
    getBeatPosition: () => getPlayer().getBeatPosition(),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
