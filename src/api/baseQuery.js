import { setIsServerReachable } from "@/store/connectivitySlice";

/** The RTK Query base query. `request` is an axios configuration: `{ url, method, params, data }`. */
export async function sendApiQuery(request, { signal, dispatch, getState, extra }) {
  const result = await extra.sessionClient.sendRequest({ ...request, signal });
  const isServerReachable = !result.error?.isUnreachable;
  if (!signal?.aborted && isServerReachable !== getState().connectivity.isServerReachable) {
    dispatch(setIsServerReachable(isServerReachable));
  }
  return result;
}
