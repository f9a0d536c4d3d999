import { useEffect, useId } from "react";
import { useServices } from "./useServices";

/** Stops the screen from sleeping while `isEnabled` is true. */
export function useKeepAwake(isEnabled = true) {
  const { keepAwake } = useServices();
  const tag = useId();

  useEffect(() => {
    if (!isEnabled) return undefined;
    keepAwake.activate(tag);
    return () => {
      keepAwake.deactivate(tag);
    };
  }, [isEnabled, keepAwake, tag]);
}
