import { createSlice } from "@reduxjs/toolkit";
import { deleteRecord, getRecordsByType, upsertRecord } from "@/database/recordsRepository";
import { selectUserId, switchUser } from "./sessionSlice";
import { showStorageFailure } from "./toastSlice";

// Practice sessions are unbounded, so screens query them from SQLite.
const CACHED_TYPES = ["favourite", "lessonProgress", "metronomePreset"];

/** The current user's records, by type and id. The counters tell observers to read SQLite again. */
export const recordsSlice = createSlice({
  name: "records",
  initialState: {
    byType: Object.fromEntries(CACHED_TYPES.map((type) => [type, {}])),
    loadCount: 0,
    writeCount: 0,
  },
  reducers: {
    replaceRecords(state, action) {
      state.byType = action.payload;
      state.loadCount += 1;
    },
    setRecord(state, { payload: { type, id, data } }) {
      if (state.byType[type]) state.byType[type][id] = { id, ...data };
      state.writeCount += 1;
    },
    unsetRecord(state, { payload: { type, id } }) {
      delete state.byType[type]?.[id];
      state.writeCount += 1;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(switchUser, (state, action) => {
      state.byType = action.payload.records;
    }),
  selectors: {
    selectRecordsById: (state, type) => state.byType[type],
    selectWriteCount: (state) => state.writeCount,
    selectRecordsVersion: (state) => state.loadCount + state.writeCount,
  },
});

const { replaceRecords, setRecord, unsetRecord } = recordsSlice.actions;
export const { selectRecordsById, selectWriteCount, selectRecordsVersion } = recordsSlice.selectors;

export function readCachedRecords(database, userId) {
  return getRecordsByType(database, { userId, types: CACHED_TYPES });
}

export function loadRecords() {
  return async (dispatch, getState, { database }) => {
    const userId = selectUserId(getState());
    const records = await readCachedRecords(database, userId);
    if (userId === selectUserId(getState())) dispatch(replaceRecords(records));
  };
}

function writeRecord(writeToDatabase, action) {
  return async (dispatch, getState, { database }) => {
    const userId = selectUserId(getState());
    try {
      await writeToDatabase(database, { userId, ...action.payload });
    } catch {
      dispatch(showStorageFailure());
      return false;
    }
    if (userId === selectUserId(getState())) dispatch(action);
    return true;
  };
}

/** Creates or replaces a record. Resolves to false, having shown a toast, when the write fails. */
export const saveRecord = ({ type, id, data }) =>
  writeRecord(upsertRecord, setRecord({ type, id, data }));

export const removeRecord = ({ type, id }) => writeRecord(deleteRecord, unsetRecord({ type, id }));
