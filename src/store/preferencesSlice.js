import { createSlice } from "@reduxjs/toolkit";
import { listPreferences, upsertPreference } from "@/database/preferencesRepository";
import { getOwnerId } from "@/database/recordsRepository";
import { selectUserId } from "./sessionSlice";
import { showStorageFailure } from "./toastSlice";

export const DEVICE_SCOPE = "device";

function assignPreference(state, { scope, name, value }) {
  state[scope] ??= {};
  state[scope][name] = value;
}

/** Values by scope (the device, the guest or a user id) and name. They stay on this phone. */
export const preferencesSlice = createSlice({
  name: "preferences",
  initialState: {},
  reducers: {
    replacePreferences(previousState, action) {
      const state = {};
      action.payload.forEach((preference) => assignPreference(state, preference));
      return state;
    },
    setPreference: (state, action) => assignPreference(state, action.payload),
  },
  selectors: {
    selectPreference: (state, scope, name) => state[scope]?.[name],
  },
});

const { replacePreferences, setPreference } = preferencesSlice.actions;
export const { selectPreference } = preferencesSlice.selectors;

export const selectUserScope = (state) => getOwnerId(selectUserId(state));

export function loadPreferences() {
  return async (dispatch, getState, { database }) => {
    dispatch(replacePreferences(await listPreferences(database)));
  };
}

export function savePreference(preference) {
  return async (dispatch, getState, { database }) => {
    dispatch(setPreference(preference));
    await upsertPreference(database, preference).catch(() => dispatch(showStorageFailure()));
  };
}
