import { combineSlices, configureStore, createListenerMiddleware } from "@reduxjs/toolkit";
import { api } from "@/api/api";
import { createSessionClient } from "@/api/sessionClient";
import { createSyncEngine } from "@/sync/syncEngine";
import { connectivitySlice } from "./connectivitySlice";
import { preferencesSlice } from "./preferencesSlice";
import { recordsSlice } from "./recordsSlice";
import { savedScoresSlice } from "./savedScoresSlice";
import { sessionSlice } from "./sessionSlice";
import { handleSessionRejection } from "./sessionThunks";
import { syncSlice } from "./syncSlice";
import { toastSlice } from "./toastSlice";

const rootReducer = combineSlices(
  api,
  connectivitySlice,
  preferencesSlice,
  recordsSlice,
  savedScoresSlice,
  sessionSlice,
  syncSlice,
  toastSlice,
);

/** Thunks and API queries receive `services`, `sessionClient` and `syncEngine` as their extra argument. */
export function createStore(services) {
  const { database, httpClient, secureStorage } = services;
  const sessionClient = createSessionClient({
    httpClient,
    secureStorage,
    onRejected: (userId) => store.dispatch(handleSessionRejection(userId)),
  });
  const syncEngine = createSyncEngine({ database, sendUserRequest: sessionClient.sendUserRequest });

  const store = configureStore({
    reducer: rootReducer,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: { ...services, sessionClient, syncEngine } },
        // These development checks traverse every cached score on each action.
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(createListenerMiddleware().middleware)
        .concat(api.middleware),
  });
  return store;
}
