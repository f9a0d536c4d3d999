import { createSlice } from "@reduxjs/toolkit";

export const toastSlice = createSlice({
  name: "toast",
  initialState: null,
  reducers: {
    /** The payload is `{ message, kind }`; `kind` is "info", "success" or "error". */
    showToast: (state, action) => action.payload,
    hideToast: () => null,
  },
});

export const { showToast, hideToast } = toastSlice.actions;

export const selectToast = (state) => state.toast;

export function showStorageFailure() {
  return showToast({
    kind: "error",
    message: "That couldn’t be saved. Free some space on your phone and try again.",
  });
}
