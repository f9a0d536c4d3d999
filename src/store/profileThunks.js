import { accountApi } from "@/api/accountApi";
import { selectUserId, setUser } from "./sessionSlice";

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
