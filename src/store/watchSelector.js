import { addListener } from "@reduxjs/toolkit";

/** Dispatch it to call `onChange(value)` whenever `selector`'s result changes. It returns `unsubscribe`. */
export function watchSelector(selector, onChange) {
  return addListener({
    predicate: (action, state, previousState) => selector(state) !== selector(previousState),
    effect: (action, { getState }) => onChange(selector(getState())),
  });
}
