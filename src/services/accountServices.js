import { createAuthSessionService } from "./authSession";
import { createSecureStorageService } from "./secureStorage";

export function createAccountServices() {
  return { authSession: createAuthSessionService(), secureStorage: createSecureStorageService() };
}
