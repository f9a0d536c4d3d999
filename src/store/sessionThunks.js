import { accountApi } from "@/api/accountApi";
import { api } from "@/api/api";
import { sendRequest } from "@/api/httpClient";
import { enqueueRevocation, sendRevocations } from "@/api/revocationQueue";
import { attachGuestRecords, eraseUserData } from "@/database/recordsRepository";
import { getErrorMessage } from "@/helpers/errorMessages";
import { removeDuplicatePresets } from "@/sync/duplicatePresets";
import { loadPreferences } from "./preferencesSlice";
import { loadRecords, readCachedRecords, selectRecordsById } from "./recordsSlice";
import {
  selectIsSigningIn,
  selectUser,
  selectUserId,
  setIsSigningIn,
  setUser,
  switchUser,
} from "./sessionSlice";
import { synchronizeRecords } from "./syncSlice";
import { showStorageFailure, showToast } from "./toastSlice";

/** Shows `user`'s records from now on, or the guest's when `user` is null. */
function activateUser(user) {
  return async (dispatch, getState, { database }) => {
    dispatch(switchUser({ user, records: await readCachedRecords(database, user?.id) }));
  };
}

function attachGuestTo(user) {
  return async (dispatch, getState, { database }) => {
    // On a full disk the records stay with the guest, and the next start attaches them.
    await attachGuestRecords(database, user.id).catch(() => dispatch(showStorageFailure()));
    await dispatch(activateUser(user));
  };
}

/** Also completes a sign-in that the app's exit interrupted before the guest's records moved. */
export function restoreSession() {
  return async (dispatch, getState, { sessionClient }) => {
    const user = await sessionClient.restoreSession();
    await dispatch(user ? attachGuestTo(user) : activateUser(null));
  };
}

function mergeWithAccount(userId, guestPresetIds) {
  return async (dispatch, getState, { database }) => {
    await dispatch(synchronizeRecords());
    if ((await removeDuplicatePresets(database, { userId, guestPresetIds })) === 0) return;
    await dispatch(loadRecords());
    await dispatch(synchronizeRecords());
  };
}

/** Resolves to `{ user }` or `{ error }`, or to `{}` when the user closes the sign-in page. */
async function authenticateUser({ apiBaseUrl, authSession, httpClient, sessionClient }) {
  // Without this check the browser would open on its own error page.
  const { error } = await sendRequest(httpClient, { url: "/ready" });
  if (error) return { error };
  const authorization = await authSession.requestAuthorization(`${apiBaseUrl}/auth/authorize`);
  return authorization ? sessionClient.startSession(authorization) : {};
}

/** Resolves to the user, or to null when sign-in was cancelled or failed. A failure shows a toast. */
export function signIn() {
  return async (dispatch, getState, services) => {
    if (selectUser(getState()) || selectIsSigningIn(getState())) return selectUser(getState());
    dispatch(setIsSigningIn(true));
    try {
      const { user, error } = await authenticateUser(services);
      if (error) throw error;
      if (!user) return null;

      const guestPresetIds = Object.keys(selectRecordsById(getState(), "metronomePreset"));
      await dispatch(attachGuestTo(user));
      await dispatch(loadPreferences());
      dispatch(mergeWithAccount(user.id, guestPresetIds)).catch(() =>
        dispatch(showStorageFailure()),
      );
      return user;
    } catch (error) {
      dispatch(showToast({ kind: "error", message: getErrorMessage(error) }));
      return null;
    } finally {
      dispatch(setIsSigningIn(false));
    }
  };
}

/** Returns to the guest, drops cached responses, and resolves to the ended session's refresh token. */
function endSession({ userId, isAccountDeleted }) {
  return async (dispatch, getState, { database, sessionClient }) => {
    await dispatch(activateUser(null));
    const [refreshToken] = await Promise.all([
      sessionClient.endSession(),
      isAccountDeleted && eraseUserData(database, userId),
    ]).finally(() => dispatch(api.util.resetApiState()));
    return refreshToken;
  };
}

export function revokeEndedSessions() {
  // A token that cannot be revoked now stays queued for the next connection.
  return (dispatch, getState, services) => sendRevocations(services).catch(() => {});
}

/** The user's records and unsent writes stay on the phone, hidden until they sign in again. */
export function signOut() {
  return async (dispatch, getState, services) => {
    try {
      const refreshToken = await dispatch(endSession({ isAccountDeleted: false }));
      if (refreshToken) await enqueueRevocation(services, refreshToken);
      dispatch(revokeEndedSessions());
    } catch {
      dispatch(showStorageFailure());
    }
  };
}

export function handleSessionRejection({ userId, isAccountDeleted }) {
  return async (dispatch) => {
    const message = isAccountDeleted
      ? "This account was deleted, so its records were removed from this phone."
      : "You’ve been signed out. Sign in again to see your records.";
    await dispatch(endSession({ userId, isAccountDeleted })).then(
      () => dispatch(showToast({ kind: "info", message })),
      () => dispatch(showStorageFailure()),
    );
  };
}

function storeProfile(user) {
  return async (dispatch, getState, { sessionClient }) => {
    if (user.id !== selectUserId(getState())) return;
    dispatch(setUser(user));
    // The stored profile is a cache, which the next refresh writes again.
    await sessionClient.storeProfile(user).catch(() => {});
  };
}

/** Picks up changes made elsewhere, such as a parent's confirmation or the teacher role. */
export function refreshProfile() {
  return async (dispatch, getState, { sessionClient }) => {
    const { data } = await sessionClient.sendUserRequest(selectUserId(getState()), { url: "/me" });
    if (data) await dispatch(storeProfile(data));
  };
}

/** Resolves to `{ data }`, the new profile, or to `{ error }`. */
export function updateProfile(changes) {
  return async (dispatch) => {
    const result = await dispatch(
      accountApi.endpoints.updateProfile.initiate(changes, { track: false }),
    );
    if (result.data) await dispatch(storeProfile(result.data));
    return result;
  };
}

/** Deletes the account on the server and on this phone. Resolves to the error, or to null. */
export function deleteAccount(password) {
  return async (dispatch, getState) => {
    const userId = selectUserId(getState());
    const { error } = await dispatch(
      accountApi.endpoints.deleteAccount.initiate(password, { track: false }),
    );
    if (error) return error;
    await dispatch(endSession({ userId, isAccountDeleted: true })).catch(() =>
      dispatch(showStorageFailure()),
    );
    return null;
  };
}
