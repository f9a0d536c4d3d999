import { createSlice } from "@reduxjs/toolkit";

export const sessionSlice = createSlice({
  name: "session",
  initialState: { user: null, isSigningIn: false },
  reducers: {
    /** Sets the current user's profile. */
    setUser(state, action) {
      state.user = action.payload;
    },
    /** Changes the user and their records in one step. The payload is `{ user, records }`. */
    switchUser(state, action) {
      state.user = action.payload.user;
    },
    setIsSigningIn(state, action) {
      state.isSigningIn = action.payload;
    },
  },
  selectors: {
    selectUser: (state) => state.user,
    selectUserId: (state) => state.user?.id ?? null,
    selectIsSigningIn: (state) => state.isSigningIn,
  },
});

export const { setUser, switchUser, setIsSigningIn } = sessionSlice.actions;
export const { selectUser, selectUserId, selectIsSigningIn } = sessionSlice.selectors;
