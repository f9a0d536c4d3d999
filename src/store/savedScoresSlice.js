import { createSlice } from "@reduxjs/toolkit";

export const savedScoresSlice = createSlice({
  name: "savedScores",
  initialState: { summaries: {}, downloads: {}, transfers: {} },
  reducers: {},
});
