import { OAUTH_REDIRECT_URI } from "@/services/authSession";

/** Android also delivers the sign-in redirect to the router, which must stay on its screen. */
export function redirectSystemPath({ path, initial }) {
  if (!path?.startsWith(OAUTH_REDIRECT_URI)) return path;
  return initial ? "/me" : null;
}
