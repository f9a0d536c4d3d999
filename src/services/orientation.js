import { lockAsync, OrientationLock, unlockAsync } from "expo-screen-orientation";

/** Creates the screen orientation adapter. Unlocked, the app follows the device. */
export function createOrientationService() {
  return {
    lockLandscape: () => lockAsync(OrientationLock.LANDSCAPE),
    unlockOrientation: () => unlockAsync(),
  };
}
