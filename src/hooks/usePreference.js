import { useDispatch, useSelector } from "react-redux";
import {
  DEVICE_SCOPE,
  savePreference,
  selectPreference,
  selectUserScope,
} from "@/store/preferencesSlice";

function useScopedPreference(scope, name, defaultValue) {
  const dispatch = useDispatch();
  const value = useSelector((state) => selectPreference(state, scope, name));
  return [
    value ?? defaultValue,
    (nextValue) => dispatch(savePreference({ scope, name, value: nextValue })),
  ];
}

/** Returns `[value, saveValue]` for a JSON value that everyone on this phone shares. */
export function useDevicePreference(name, defaultValue) {
  return useScopedPreference(DEVICE_SCOPE, name, defaultValue);
}

/** Returns `[value, saveValue]` for a JSON value that belongs to the current user or the guest. */
export function useUserPreference(name, defaultValue) {
  return useScopedPreference(useSelector(selectUserScope), name, defaultValue);
}
