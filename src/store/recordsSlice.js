import { createSlice } from "@reduxjs/toolkit";
import { deleteRecord, listRecords, upsertRecord } from "@/database/recordsRepository";
import { selectUserId } from "./sessionSlice";
import { showStorageFailure } from "./toastSlice";

// Practice sessions are unbounded, so screens query them from SQLite.
const INITIAL_STATE = { favourite: {}, lessonProgress: {}, metronomePreset: {} };

/** The current user's records, by type and id. */
export const recordsSlice = createSlice({
  name: "records",
  initialState: INITIAL_STATE,
  reducers: {
    replaceRecords(state, { payload: { type, records } }) {
      state[type] = Object.fromEntries(records.map((record) => [record.id, record]));
    },
    setRecord(state, { payload: { type, id, data } }) {
      if (state[type]) state[type][id] = { id, ...data };
    },
    unsetRecord(state, { payload: { type, id } }) {
      delete state[type]?.[id];
    },
  },
  selectors: {
    selectRecordsById: (state, type) => state[type],
  },
});

const { replaceRecords, setRecord, unsetRecord } = recordsSlice.actions;
export const { selectRecordsById } = recordsSlice.selectors;

export function loadRecords() {
  return async (dispatch, getState, { database }) => {
    const userId = selectUserId(getState());
    for (const type of Object.keys(INITIAL_STATE)) {
      dispatch(replaceRecords({ type, records: await listRecords(database, { userId, type }) }));
    }
  };
}

function writeRecord(writeToDatabase, action) {
  return async (dispatch, getState, { database }) => {
    try {
      await writeToDatabase(database, { userId: selectUserId(getState()), ...action.payload });
    } catch {
      dispatch(showStorageFailure());
      return false;
    }
    dispatch(action);
    return true;
  };
}

/** Creates or replaces a record. Resolves to false, having shown a toast, when the write fails. */
export const saveRecord = ({ type, id, data }) =>
  writeRecord(upsertRecord, setRecord({ type, id, data }));

export const removeRecord = ({ type, id }) => writeRecord(deleteRecord, unsetRecord({ type, id }));
