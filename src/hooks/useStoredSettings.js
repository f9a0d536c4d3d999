import { useDispatch, useSelector } from "react-redux";
import { savePreference, selectPreference } from "@/store/preferencesSlice";

function mergePreference(scope, name, changes) {
  return (dispatch, getState) => {
    const value = { ...selectPreference(getState(), scope, name), ...changes };
    return dispatch(savePreference({ scope, name, value }));
  };
}

/** Returns `[settings, updateSettings]` for a preference that is an object with defaults. */
export function useStoredSettings(scope, name, defaults) {
  const dispatch = useDispatch();
  const storedSettings = useSelector((state) => selectPreference(state, scope, name));
  return [
    { ...defaults, ...storedSettings },
    (changes) => dispatch(mergePreference(scope, name, changes)),
  ];
}
