import { sendRequest } from "./httpClient.js";
import { createRevocationRequest } from "./oauthRequests.js";

const STORAGE_KEY = "pendingRevocations";
// Keeps the item within the 2 KB that some keychains accept.
const MAX_TOKEN_COUNT = 20;

async function readTokens(secureStorage) {
  return JSON.parse(await secureStorage.getItem(STORAGE_KEY)) ?? [];
}

function writeTokens(secureStorage, tokens) {
  return tokens.length > 0
    ? secureStorage.setItem(STORAGE_KEY, JSON.stringify(tokens.slice(-MAX_TOKEN_COUNT)))
    : secureStorage.deleteItem(STORAGE_KEY);
}

/** Stores a refresh token until the server has revoked it, so that sign-out also works offline. */
export async function enqueueRevocation({ secureStorage }, refreshToken) {
  await writeTokens(secureStorage, [...(await readTokens(secureStorage)), refreshToken]);
}

export async function sendRevocations({ httpClient, secureStorage }) {
  for (const token of await readTokens(secureStorage)) {
    const { error } = await sendRequest(httpClient, createRevocationRequest(token));
    if (error) return;
    const remainingTokens = (await readTokens(secureStorage)).filter((other) => other !== token);
    await writeTokens(secureStorage, remainingTokens);
  }
}
