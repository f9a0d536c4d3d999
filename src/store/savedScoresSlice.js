import { createSelector, createSlice } from "@reduxjs/toolkit";
import { selectRecordsById } from "./recordsSlice";

/** What the phone holds of favourited and downloaded scores. Each field is keyed by score id. */
export const savedScoresSlice = createSlice({
  name: "savedScores",
  initialState: { summaries: {}, downloads: {}, transfers: {} },
  reducers: {
    setSummaries(state, action) {
      for (const summary of action.payload) state.summaries[summary.id] = summary;
    },
    setDownloads(state, action) {
      for (const cachedScore of action.payload) state.downloads[cachedScore.scoreId] = cachedScore;
    },
    unsetDownload(state, action) {
      delete state.downloads[action.payload];
    },
    /** A transfer is `{ scoreId, progress }` while it runs, and `{ scoreId, failure }` after it fails. */
    setTransfer(state, action) {
      state.transfers[action.payload.scoreId] = action.payload;
    },
    unsetTransfer(state, action) {
      delete state.transfers[action.payload];
    },
  },
  selectors: {
    selectSummaries: (state) => state.summaries,
    selectDownloads: (state) => state.downloads,
    selectDownload: (state, scoreId) => state.downloads[scoreId],
    selectTransfers: (state) => state.transfers,
  },
});

export const { setSummaries, setDownloads, unsetDownload, setTransfer, unsetTransfer } =
  savedScoresSlice.actions;
export const { selectSummaries, selectDownloads, selectDownload, selectTransfers } =
  savedScoresSlice.selectors;

export const selectFavourites = (state) => selectRecordsById(state, "favourite");

export const selectSavedScoreIds = createSelector(
  [selectFavourites, selectDownloads],
  (favourites, downloads) => Object.keys({ ...favourites, ...downloads }),
);

/** The summaries of the current user's favourites and of the phone's downloads. */
export const selectSavedScores = createSelector(
  [selectSavedScoreIds, selectSummaries],
  (scoreIds, summaries) => scoreIds.map((scoreId) => summaries[scoreId]).filter(Boolean),
);

export const selectDownloadedByteSize = (state) =>
  Object.values(selectDownloads(state)).reduce((total, download) => total + download.byteSize, 0);

function listNewestFirst(entriesByScoreId, dateField, summaries) {
  return Object.keys(entriesByScoreId)
    .sort(
      (a, b) =>
        Date.parse(entriesByScoreId[b][dateField]) - Date.parse(entriesByScoreId[a][dateField]),
    )
    .map((scoreId) => summaries[scoreId])
    .filter(Boolean);
}

export const selectFavouriteScores = createSelector(
  [selectFavourites, selectSummaries],
  (favourites, summaries) => listNewestFirst(favourites, "createdAt", summaries),
);

export const selectDownloadedScores = createSelector(
  [selectDownloads, selectSummaries],
  (downloads, summaries) => listNewestFirst(downloads, "downloadedAt", summaries),
);

export const selectTransferringScores = createSelector(
  [selectTransfers, selectSummaries],
  (transfers, summaries) => Object.keys(transfers).map((scoreId) => summaries[scoreId]),
);
