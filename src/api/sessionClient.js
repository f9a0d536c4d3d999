import { createTaskQueue } from "../helpers/taskQueue.js";
import { sendRequest } from "./httpClient.js";
import {
  addBearerToken,
  createCodeExchangeRequest,
  createRefreshRequest,
} from "./oauthRequests.js";

const STORAGE_KEY = "session";

const SIGNED_OUT_ERROR = {
  status: 401,
  code: "unauthenticated",
  message: "The request's user is not signed in",
  isUnreachable: false,
};

/**
 * Holds the signed-in user's tokens, which never enter the Redux store, and sends requests with them.
 * `onRejected(userId)` is awaited when the server rejects the refresh token.
 */
export function createSessionClient({ httpClient, secureStorage, onRejected }) {
  /** @type {{ user: object, accessToken: string, refreshToken: string, pendingRefresh?: Promise } | null} */
  let currentSession = null;
  // Native writes can finish out of order, and a late one would restore an ended session.
  const enqueueWrite = createTaskQueue();

  function storeSession({ user, accessToken, refreshToken }) {
    const json = JSON.stringify({ user, accessToken, refreshToken });
    return enqueueWrite(() => secureStorage.setItem(STORAGE_KEY, json));
  }

  /** Resolves to the error, or to null when `session` has a new access token. */
  async function refreshTokens(session) {
    const { refreshToken } = session;
    const { data, error } = await sendRequest(httpClient, createRefreshRequest(refreshToken));
    if (session !== currentSession) return SIGNED_OUT_ERROR;
    if (error?.code === "invalid_grant") {
      await onRejected(session.user.id);
      return SIGNED_OUT_ERROR;
    }
    // The status stays 401, so that no caller mistakes this for a refusal of its own request.
    if (error) return { ...error, status: 401 };

    session.accessToken = data.access_token;
    session.refreshToken = data.refresh_token;
    // The stored token stays valid only until its successor is used.
    await storeSession(session).catch(() => (session.refreshToken = refreshToken));
    return null;
  }

  function joinRefresh(session) {
    session.pendingRefresh ??= refreshTokens(session).finally(() => {
      session.pendingRefresh = null;
    });
    return session.pendingRefresh;
  }

  async function sendInSession(session, request) {
    const { accessToken } = session;
    const result = await sendRequest(httpClient, addBearerToken(request, accessToken));
    if (result.error?.status !== 401 || session !== currentSession) return result;
    const error = accessToken === session.accessToken ? await joinRefresh(session) : null;
    if (error) return { error };
    return sendRequest(httpClient, addBearerToken(request, session.accessToken));
  }

  return {
    /** Resolves to the stored session's user, or to null. Unreadable storage counts as signed out. */
    async restoreSession() {
      currentSession = JSON.parse(await secureStorage.getItem(STORAGE_KEY).catch(() => null));
      return currentSession?.user ?? null;
    },

    /** Exchanges an authorization code, and resolves to `{ user }` or `{ error }`. */
    async startSession(authorization) {
      const tokens = await sendRequest(httpClient, createCodeExchangeRequest(authorization));
      if (tokens.error) return tokens;
      const { access_token: accessToken, refresh_token: refreshToken } = tokens.data;
      const profile = await sendRequest(httpClient, addBearerToken({ url: "/me" }, accessToken));
      if (profile.error) return profile;

      const session = { user: profile.data, accessToken, refreshToken };
      await storeSession(session);
      currentSession = session;
      return { user: session.user };
    },

    async storeProfile(user) {
      if (currentSession?.user.id !== user.id) return;
      currentSession.user = user;
      await storeSession(currentSession);
    },

    /** Forgets the tokens, and resolves to the refresh token for revocation. */
    async endSession() {
      const refreshToken = currentSession?.refreshToken;
      currentSession = null;
      await enqueueWrite(() => secureStorage.deleteItem(STORAGE_KEY));
      return refreshToken;
    },

    /** Sends `request` as whoever is signed in, or as a guest. */
    sendRequest: (request) =>
      currentSession ? sendInSession(currentSession, request) : sendRequest(httpClient, request),

    /** Sends `request` only as `userId`, so that one user's data never travels with another's token. */
    async sendUserRequest(userId, request) {
      const session = currentSession;
      if (session?.user.id !== userId) return { error: SIGNED_OUT_ERROR };
      const result = await sendInSession(session, request);
      return session === currentSession ? result : { error: SIGNED_OUT_ERROR };
    },
  };
}
