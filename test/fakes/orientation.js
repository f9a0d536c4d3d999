export function createFakeOrientation() {
  const orientation = {
    isLockedToLandscape: false,
    async lockLandscape() {
      orientation.isLockedToLandscape = true;
    },
    async unlockOrientation() {
      orientation.isLockedToLandscape = false;
    },
  };
  return orientation;
}
