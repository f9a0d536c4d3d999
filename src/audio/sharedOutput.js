/**
 * Holds a shared playback claim for sounds that a touch triggers, and renews it on demand after the
 * system revokes it. `onClosed()` runs whenever the claim ends.
 */
export function createSharedOutput({ audio, onClosed }) {
  let claim = null;
  let isOpen = false;

  function resetClaim() {
    claim = null;
    isOpen = false;
    onClosed();
  }

  /** Resolves to false when the output is unavailable, such as during a phone call. */
  function openOutput() {
    if (!claim) {
      const newClaim = audio.claimSession({ isShared: true, onRevoked: resetClaim });
      claim = newClaim;
      newClaim.ready.then(() => (isOpen = claim === newClaim));
    }
    return claim.ready;
  }

  return {
    openOutput,

    /** Runs `action` synchronously if the output is open, and otherwise once it opens, if it does. */
    runWhenOpen(action) {
      if (isOpen) action();
      else openOutput().then((isReady) => isReady && action());
    },

    closeOutput() {
      if (!claim) return;
      claim.release();
      resetClaim();
    },
  };
}
