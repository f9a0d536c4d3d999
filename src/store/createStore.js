import { combineSlices, configureStore, createListenerMiddleware } from "@reduxjs/toolkit";
import { api } from "@/api/api";
import { connectivitySlice } from "./connectivitySlice";
import { preferencesSlice } from "./preferencesSlice";
import { recordsSlice } from "./recordsSlice";
import { savedScoresSlice } from "./savedScoresSlice";
import { sessionSlice } from "./sessionSlice";
import { toastSlice } from "./toastSlice";

const rootReducer = combineSlices(
  api,
  connectivitySlice,
  preferencesSlice,
  recordsSlice,
  savedScoresSlice,
  sessionSlice,
  toastSlice,
);

/** Thunks and API queries receive `services` as their extra argument. */
export function createStore(services) {
  return configureStore({
    reducer: rootReducer,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        // These development checks traverse every cached score on each action.
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(createListenerMiddleware().middleware)
        .concat(api.middleware),
  });
}
