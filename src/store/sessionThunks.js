import { accountApi } from "@/api/accountApi";
import { api } from "@/api/api";
import { sendRequest } from "@/api/httpClient";
import { enqueueRevocation, sendRevocations } from "@/api/revocationQueue";
import { attachGuestRecords, eraseAccount, listAccountIds } from "@/database/accountsRepository";
import { getErrorMessage } from "@/helpers/errorMessages";
import { loadPreferences } from "./preferencesSlice";
import { readCachedRecords } from "./recordsSlice";
import {
  selectIsSigningIn,
  selectUser,
  selectUserId,
  setIsSigningIn,
  switchUser,
} from "./sessionSlice";
import { synchronizeRecords } from "./syncSlice";
import { showStorageFailure, showToast } from "./toastSlice";

/** Shows `user`'s records from now on, or the guest's when `user` is null. */
function activateUser(user) {
  return async (dispatch, getState, { database }) => {
    // On a full disk the records stay with the guest until the next start or sign-in.
    if (user)
      await attachGuestRecords(database, user.id).catch(() => dispatch(showStorageFailure()));
    dispatch(switchUser({ user, records: await readCachedRecords(database, user?.id) }));
  };
}

export function restoreSession() {
  return async (dispatch, getState, { database, sessionClient }) => {
    const user = await sessionClient.restoreSession();
    // The iOS keychain outlives an uninstall, and whoever reinstalls the app may be someone else.
    const isFromEarlierInstall = user && !(await listAccountIds(database)).includes(user.id);
    await dispatch(isFromEarlierInstall ? signOut() : activateUser(user));
  };
}

/** Opens the sign-in page, and resolves to its authorization, or to null when the user closes it. */
async function requestAuthorization({ apiBaseUrl, authSession, httpClient }) {
  // Without this check the browser would open on its own error page.
  const { error } = await sendRequest(httpClient, { url: "/ready" });
  if (error) throw error;
  return authSession.requestAuthorization(`${apiBaseUrl}/auth/authorize`);
}

function signInWith(getAuthorization) {
  return async (dispatch, getState, services) => {
    if (selectUser(getState()) || selectIsSigningIn(getState())) return selectUser(getState());
    dispatch(setIsSigningIn(true));
    try {
      const authorization = await getAuthorization(services);
      if (!authorization) return null;
      const { user, error } = await services.sessionClient.startSession(authorization);
      if (error) throw error;

      await dispatch(activateUser(user));
      await dispatch(loadPreferences());
      dispatch(synchronizeRecords());
      return user;
    } catch (error) {
      dispatch(showToast({ kind: "error", message: getErrorMessage(error) }));
      return null;
    } finally {
      dispatch(setIsSigningIn(false));
    }
  };
}

/** Resolves to the user, or to null when sign-in was cancelled or failed. A failure shows a toast. */
export const signIn = () => signInWith(requestAuthorization);

/** Completes sign-ins whose redirect arrives after `signIn` stopped waiting. Returns `stop`. */
export function startSignInResumption() {
  return (dispatch, getState, { authSession }) =>
    authSession.watchLateAuthorizations((authorization) =>
      dispatch(signInWith(() => authorization)),
    );
}

/** Returns to the guest, drops cached responses, and resolves to the ended session's refresh token. */
function endSession() {
  return async (dispatch, getState, { database, sessionClient }) => {
    const records = await readCachedRecords(database, null);
    // No await separates these steps, so the guest never renders or refetches the user's data.
    const refreshTokenPromise = sessionClient.endSession();
    dispatch(switchUser({ user: null, records }));
    dispatch(api.util.resetApiState());
    return refreshTokenPromise;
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
      const refreshToken = await dispatch(endSession());
      if (refreshToken) await enqueueRevocation(services, refreshToken);
      dispatch(revokeEndedSessions());
    } catch {
      dispatch(showStorageFailure());
    }
  };
}

/** Erases the hidden records of accounts that were deleted elsewhere, and resolves to their ids. */
export function eraseDeletedAccounts() {
  return async (dispatch, getState, { database, httpClient }) => {
    try {
      const accountIds = await listAccountIds(database);
      const userIds = accountIds.filter((id) => id !== selectUserId(getState()));
      if (userIds.length === 0) return [];
      const request = { url: "/auth/deleted-accounts", method: "POST", data: { userIds } };
      const { data, error } = await sendRequest(httpClient, request);
      if (error) throw error;
      for (const userId of data.deletedUserIds) await eraseAccount(database, userId);
      return data.deletedUserIds;
    } catch {
      // The next connection repeats the check.
      return [];
    }
  };
}

export function handleSessionRejection(userId) {
  return async (dispatch) => {
    try {
      await dispatch(endSession());
      const message = (await dispatch(eraseDeletedAccounts())).includes(userId)
        ? "This account was deleted, so its records were removed from this phone."
        : "You’ve been signed out. Sign in again to see your records.";
      dispatch(showToast({ kind: "info", message }));
    } catch {
      dispatch(showStorageFailure());
    }
  };
}

/** Deletes the account on the server and on this phone. Resolves to the error, or to null. */
export function deleteAccount(password) {
  return async (dispatch, getState, { database }) => {
    const userId = selectUserId(getState());
    const { error } = await dispatch(
      accountApi.endpoints.deleteAccount.initiate(password, { track: false }),
    );
    if (error) return error;
    try {
      await dispatch(endSession());
      await eraseAccount(database, userId);
    } catch {
      dispatch(showStorageFailure());
    }
    return null;
  };
}
