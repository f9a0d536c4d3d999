/** A desktop browser cannot rotate: resize the window to preview landscape. */
export function createOrientationStandIn() {
  return {
    lockLandscape: async () => {},
    unlockOrientation: async () => {},
  };
}
