import { createTaskQueue } from "../helpers/taskQueue.js";

const isMixable = (first, second) =>
  first.mode === "playback" && second.mode === "playback" && (first.isShared || second.isShared);

/**
 * Arbitrates the device's audio session between the app's tools.
 *
 * `applyState(state)` configures the platform. `state` is `{ mode, notificationTitle }`, or null
 * when no claim is held. Calls never overlap, and an unchanged state is not applied again.
 */
export function createAudioSession({ applyState }) {
  let claims = [];
  let appliedStateKey = "null";
  const enqueueTask = createTaskQueue();

  function getRequiredState() {
    if (claims.length === 0) return null;
    const notificationTitle = claims.find((claim) => claim.notificationTitle)?.notificationTitle;
    return { mode: claims[0].mode, notificationTitle: notificationTitle ?? null };
  }

  async function applyRequiredState() {
    const state = getRequiredState();
    const stateKey = JSON.stringify(state);
    if (stateKey === appliedStateKey) return;
    appliedStateKey = stateKey;
    try {
      await applyState(state);
    } catch {
      // Activation fails during a phone call. A failed deactivation has no claim to revoke.
      if (state) revokeClaims("unavailable");
    }
  }

  const queueUpdate = () => enqueueTask(applyRequiredState);

  /** Ends the claims that satisfy `shouldRevoke`, and passes `reason` to their `onRevoked`. */
  function revokeClaims(reason, shouldRevoke = () => true) {
    const revokedClaims = claims.filter(shouldRevoke);
    claims = claims.filter((claim) => !revokedClaims.includes(claim));
    // The platform may have changed the session, so even an equal state is applied again.
    if (revokedClaims.length > 0) appliedStateKey = null;
    revokedClaims.forEach((claim) => claim.onRevoked(reason));
    queueUpdate();
  }

  /**
   * Claims the session, and revokes the claims that cannot sound together with this one.
   *
   * @param {object} options
   * @param {"playback" | "measurement"} [options.mode]
   * @param {boolean} [options.isShared] Mixes with other playback claims instead of replacing them.
   * @param {string} [options.notificationTitle] Plays in the background under this title.
   * @param {(reason: "replaced" | "interrupted" | "disconnected" | "stopped" | "unavailable") => void} options.onRevoked
   * @returns {{ ready: Promise<boolean>, release: () => void }} `ready` is true once the session
   *   is active, and false when the claim ended first.
   */
  function claimSession({ mode = "playback", isShared = false, notificationTitle, onRevoked }) {
    const claim = { mode, isShared, notificationTitle, onRevoked };
    claims = [...claims, claim];
    revokeClaims("replaced", (other) => other !== claim && !isMixable(claim, other));
    return {
      ready: queueUpdate().then(() => claims.includes(claim)),
      release() {
        claims = claims.filter((other) => other !== claim);
        queueUpdate();
      },
    };
  }

  return { claimSession, revokeClaims };
}
