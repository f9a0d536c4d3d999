import { createSlice } from "@reduxjs/toolkit";

export const sessionSlice = createSlice({
  name: "session",
  initialState: { user: null },
  reducers: {
    setUser(state, action) {
      state.user = action.payload;
    },
  },
  selectors: {
    selectUser: (state) => state.user,
    selectUserId: (state) => state.user?.id ?? null,
  },
});

export const { setUser } = sessionSlice.actions;
export const { selectUser, selectUserId } = sessionSlice.selectors;
