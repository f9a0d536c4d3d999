import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";

/** Keeps the screen on while any tag is active. */
export function createKeepAwakeService() {
  // Both calls reject on Android once the activity is destroyed, when no screen is left to keep on.
  const ignoreRejection = () => {};
  return {
    activate: (tag) => activateKeepAwakeAsync(tag).catch(ignoreRejection),
    deactivate: (tag) => deactivateKeepAwake(tag).catch(ignoreRejection),
  };
}
