export const loadSavedScores = () => async () => {};
export const startSavedScoreRefresh = () => () => () => {};
