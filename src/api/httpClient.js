import axios from "axios";

export const REQUEST_TIMEOUT_MS = 15_000;
const GATEWAY_STATUSES = [502, 503, 504];

/**
 * A failed request. `isUnreachable` is true when the API did not answer or has no database.
 * @typedef {{ status: number | null, code: string, message: string, isUnreachable: boolean }} RequestError
 */

export function createHttpClient({ apiBaseUrl, adapter }) {
  return axios.create({
    baseURL: apiBaseUrl,
    timeout: REQUEST_TIMEOUT_MS,
    // Arrays are sent as "id=a&id=b".
    paramsSerializer: { indexes: null },
    adapter,
  });
}

/** @returns {RequestError} */
function convertToRequestError(error) {
  if (axios.isCancel(error)) {
    return { status: null, code: "cancelled", message: error.message, isUnreachable: false };
  }
  const status = error.response?.status ?? null;
  const { code, message = error.message } = error.response?.data ?? {};
  const isUnreachable =
    status === null ||
    code === "service_unavailable" ||
    (!code && GATEWAY_STATUSES.includes(status));
  return { status, code: code ?? "network_error", message, isUnreachable };
}

async function sendOnce(httpClient, request) {
  try {
    return { data: (await httpClient.request(request)).data };
  } catch (error) {
    return { error: convertToRequestError(error) };
  }
}

/** Resolves to `{ data }` or `{ error }`. A read is retried once after a network or server failure; a write never is. */
export async function sendRequest(httpClient, request) {
  const result = await sendOnce(httpClient, request);
  const isRead = (request.method ?? "GET").toUpperCase() === "GET";
  const isTransient = result.error?.isUnreachable || result.error?.status >= 500;
  return isRead && isTransient ? sendOnce(httpClient, request) : result;
}
