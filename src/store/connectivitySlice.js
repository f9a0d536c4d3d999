import { createSlice } from "@reduxjs/toolkit";

export const connectivitySlice = createSlice({
  name: "connectivity",
  initialState: { hasNetwork: true, isServerReachable: true },
  reducers: {
    setHasNetwork(state, action) {
      state.hasNetwork = action.payload;
    },
    setIsServerReachable(state, action) {
      state.isServerReachable = action.payload;
    },
  },
  selectors: {
    selectIsOnline: (state) => state.hasNetwork && state.isServerReachable,
  },
});

export const { setHasNetwork, setIsServerReachable } = connectivitySlice.actions;
export const { selectIsOnline } = connectivitySlice.selectors;
